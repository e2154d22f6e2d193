import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { BrowserApp } from './browser/BrowserApp.jsx';

// Off by default on the web, where it hides inactive tabs from the keyboard and from screen readers.
enableScreens();
registerRootComponent(BrowserApp);
