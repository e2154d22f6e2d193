import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useDeviceSync } from '../hooks/useDeviceSync.js';
import { CalendarScreen } from '../screens/Calendar/CalendarScreen.jsx';
import { HomeScreen } from '../screens/Home/HomeScreen.jsx';
import { ProgressScreen } from '../screens/Progress/ProgressScreen.jsx';
import { FloatingTabBar } from './FloatingTabBar.jsx';

const BottomTabs = createBottomTabNavigator();

const TAB_ROUTES = [
    { name: 'Home', component: HomeScreen, options: { title: 'Tasks', iconName: 'check-square' } },
    { name: 'Calendar', component: CalendarScreen, options: { title: 'Calendar', iconName: 'calendar' } },
    { name: 'Progress', component: ProgressScreen, options: { title: 'Progress', iconName: 'bar-chart-2' } },
];

export function MainTabs() {
    useDeviceSync();
    return (
        <BottomTabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
            {TAB_ROUTES.map((route) => (
                <BottomTabs.Screen key={route.name} {...route} />
            ))}
        </BottomTabs.Navigator>
    );
}
