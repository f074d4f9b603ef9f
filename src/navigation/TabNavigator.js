import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/TabBar';
import { useUnreadCounts } from '../data/notifications/useUnreadCounts';
import { CompeteScreen } from '../screens/Compete/CompeteScreen';
import { DiscoverScreen } from '../screens/Discover/DiscoverScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { RoutesScreen } from '../screens/Routes/RoutesScreen';
import { YouScreen } from '../screens/You/YouScreen';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Home', component: HomeScreen, labelKey: 'tabs.home', icon: House },
  { name: 'Discover', component: DiscoverScreen, labelKey: 'tabs.discover', icon: Compass },
  { name: 'Routes', component: RoutesScreen, labelKey: 'tabs.routes', icon: Route },
  { name: 'Compete', component: CompeteScreen, labelKey: 'tabs.compete', icon: Trophy },
  { name: 'You', component: YouScreen, labelKey: 'tabs.you', icon: User },
];

function NavigatorTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const unreadCounts = useUnreadCounts();

  const tabs = TABS.map(({ name, labelKey, icon }) => ({
    key: name,
    label: t(labelKey),
    icon,
    badgeCount: unreadCounts.tabs[name.toLowerCase()],
  }));

  function selectTab(name) {
    const route = state.routes.find(candidate => candidate.name === name);
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(name, route.params);
  }

  return <TabBar tabs={tabs} activeKey={state.routes[state.index].name} onSelect={selectTab} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <NavigatorTabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
