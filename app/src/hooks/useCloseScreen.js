import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns an idempotent function that removes the calling screen from the stack. `navigation.goBack()` removes whichever
 * screen is on top, which is a different one after a double tap or a tapped push.
 */
export function useCloseScreen() {
    const navigation = useNavigation();
    const route = useRoute();
    return function removeRoute() {
        const stack = navigation.getState();
        if (stack.routes.some(({ key }) => key === route.key)) {
            navigation.dispatch({ ...StackActions.pop(), source: route.key, target: stack.key });
        }
    };
}
