import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import { RecoveryBoundary } from '../components/RecoveryBoundary.jsx';
import { useSession } from '../hooks/useSession.js';
import { useColors } from '../hooks/useTheme.js';
import { SignInScreen } from '../screens/SignIn/SignInScreen.jsx';
import { rootNavigation } from './rootNavigation.js';
import { RootStack } from './RootStack.jsx';

const DOCUMENT_TITLE_OPTIONS = { enabled: false };

/** Keeps the splash screen until the stored session is read, then shows Sign-in or the signed-in screens. */
export function SessionRouter() {
    const { status } = useSession();
    const { page } = useColors();
    const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }), [page]);
    const isRestoring = status === 'restoring';

    useEffect(() => {
        if (!isRestoring) {
            hideSplashScreen();
        }
    }, [isRestoring]);

    return (
        <RecoveryBoundary>
            {status === 'signedOut' && <SignInScreen />}
            {status === 'signedIn' && (
                <NavigationContainer ref={rootNavigation} theme={theme} documentTitle={DOCUMENT_TITLE_OPTIONS}>
                    <RootStack />
                </NavigationContainer>
            )}
        </RecoveryBoundary>
    );
}
