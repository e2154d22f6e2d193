import { useNavigation } from '@react-navigation/native';
import { Touchable } from '../../components/Touchable.jsx';

/** Wraps a figure, and opens the tasks that it counts under `title`. `label` is the accessible name. */
export function TaskListLink({ title, filter, label, ...touchableProps }) {
    const navigation = useNavigation();
    return (
        <Touchable
            {...touchableProps}
            aria-label={label}
            onPress={() => navigation.navigate('TaskList', { title, filter })}
        />
    );
}
