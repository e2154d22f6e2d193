import { createStackNavigator } from '@react-navigation/stack';
import { MeetingDetailScreen } from '../screens/MeetingDetail/MeetingDetailScreen.jsx';
import { MeetingEditorScreen } from '../screens/MeetingEditor/MeetingEditorScreen.jsx';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen.jsx';
import { PendingWritesScreen } from '../screens/PendingWrites/PendingWritesScreen.jsx';
import { ProgressScreen } from '../screens/Progress/ProgressScreen.jsx';
import { SettingsScreen } from '../screens/Settings/SettingsScreen.jsx';
import { TaskDetailScreen } from '../screens/TaskDetail/TaskDetailScreen.jsx';
import { TaskEditorScreen } from '../screens/TaskEditor/TaskEditorScreen.jsx';
import { TaskListScreen } from '../screens/TaskList/TaskListScreen.jsx';
import { MainTabs } from './MainTabs.jsx';

const CardStack = createStackNavigator();

const STACK_ROUTES = {
    MainTabs,
    TaskList: TaskListScreen,
    TaskDetail: TaskDetailScreen,
    TaskEditor: TaskEditorScreen,
    MeetingDetail: MeetingDetailScreen,
    MeetingEditor: MeetingEditorScreen,
    ProgressDetail: ProgressScreen,
    Notifications: NotificationsScreen,
    Settings: SettingsScreen,
    PendingWrites: PendingWritesScreen,
};

const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// Other parameters open another screen. Reusing the focused one would attach its typed text to a different item.
function getRouteId({ params }) {
    return JSON.stringify(params);
}

export function RootStack() {
    return (
        <CardStack.Navigator screenOptions={STACK_OPTIONS}>
            {Object.entries(STACK_ROUTES).map(([name, component]) => (
                <CardStack.Screen
                    key={name}
                    name={name}
                    component={component}
                    getId={component === MainTabs ? undefined : getRouteId}
                />
            ))}
        </CardStack.Navigator>
    );
}
