import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/ToastHost.jsx';
import { PlatformModulesContext } from './src/hooks/usePlatformModules.js';
import { ColorSchemeContext } from './src/hooks/useTheme.js';
import { openDraftEditor } from './src/navigation/rootNavigation.js';
import { SessionRouter } from './src/navigation/SessionRouter.jsx';
import { DataProvider } from './src/stores/DataProvider.jsx';

const FONT_SOURCES = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold, Poppins_700Bold, ...Feather.font };

preventAutoHideAsync();

/** `platformModules` is { apiBaseUrl, tokenStorage, pushGateway, networkMonitor, DateTimePicker }. */
export function App({ platformModules }) {
    const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <PlatformModulesContext value={platformModules}>
                    <ColorSchemeContext value={colorScheme}>
                        <StatusBar style="light" />
                        <DataProvider platformModules={platformModules} onEditAgain={openDraftEditor}>
                            {(areFontsLoaded || fontError) && <SessionRouter />}
                        </DataProvider>
                        <ToastHost />
                    </ColorSchemeContext>
                </PlatformModulesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
