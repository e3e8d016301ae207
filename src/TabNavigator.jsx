import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Orbit from 'lucide-react-native/icons/orbit';
import Route from 'lucide-react-native/icons/route';

import { BadgeCelebration } from './pages/common/badges/BadgeCelebration';
import { LoadGate } from './pages/common/LoadGate';
import { TabBar } from './pages/common/TabBar';
import { useDayZeroRedirect } from './pages/dayZero/useDayZeroRedirect';
import { HomePage } from './pages/home/HomePage';
import { InsightsPage } from './pages/insights/InsightsPage';
import { LogPage } from './pages/log/LogPage';
import { ReminderBanner } from './pages/reminders/ReminderBanner';
import { TimelinePage } from './pages/timeline/TimelinePage';
import { renderPageLayout } from './renderPageLayout';

const Tab = createBottomTabNavigator();

const TAB_ROUTES = [
  { name: 'Home', getComponent: () => HomePage, options: { title: 'Bridge', tabBarIcon: Orbit } },
  { name: 'Log', getComponent: () => LogPage, options: { title: 'Log', tabBarIcon: NotebookPen } },
  {
    name: 'Timeline',
    getComponent: () => TimelinePage,
    options: { title: 'Journey', tabBarIcon: Route },
  },
  {
    name: 'Insights',
    getComponent: () => InsightsPage,
    options: { title: 'Insights', tabBarIcon: ChartNoAxesColumn },
  },
];

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  useDayZeroRedirect();

  return (
    <>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
        screenLayout={renderPageLayout}
      >
        {TAB_ROUTES.map(route => (
          <Tab.Screen key={route.name} {...route} />
        ))}
      </Tab.Navigator>
      <LoadGate>
        <BadgeCelebration fallback={<ReminderBanner />} />
      </LoadGate>
    </>
  );
}
