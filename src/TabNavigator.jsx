import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Orbit from 'lucide-react-native/icons/orbit';

import { TabBar } from './pages/common/TabBar';
import { renderWithErrorBoundary } from './pages/error/renderWithErrorBoundary';
import { HomePage } from './pages/home/HomePage';
import { LogPage } from './pages/log/LogPage';

const Tab = createBottomTabNavigator();

const TAB_ROUTES = [
  { name: 'Home', getComponent: () => HomePage, options: { title: 'Bridge', tabBarIcon: Orbit } },
  { name: 'Log', getComponent: () => LogPage, options: { title: 'Log', tabBarIcon: NotebookPen } },
];

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={renderWithErrorBoundary}
    >
      {TAB_ROUTES.map(route => (
        <Tab.Screen key={route.name} {...route} />
      ))}
    </Tab.Navigator>
  );
}
