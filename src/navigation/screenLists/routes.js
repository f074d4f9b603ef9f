import { AdminRouteFormScreen } from '../../screens/AdminRouteForm/AdminRouteFormScreen';
import { AdminRouteLineScreen } from '../../screens/AdminRouteLine/AdminRouteLineScreen';
import { AdminRoutesScreen } from '../../screens/AdminRoutes/AdminRoutesScreen';
import { RouteDetailScreen } from '../../screens/RouteDetail/RouteDetailScreen';
import { RouteFullMapScreen } from '../../screens/RouteFullMap/RouteFullMapScreen';
import { EDGE_SWIPE_OPTIONS } from '../screenOptions';

export const routeScreens = [
  {
    name: 'RouteDetail',
    component: RouteDetailScreen,
    options: EDGE_SWIPE_OPTIONS,
    linkPath: 'routes/:routeId',
  },
  { name: 'RouteFullMap', component: RouteFullMapScreen, options: EDGE_SWIPE_OPTIONS },
  { name: 'AdminRoutes', component: AdminRoutesScreen },
  { name: 'AdminRouteForm', component: AdminRouteFormScreen },
  { name: 'AdminRouteLine', component: AdminRouteLineScreen, options: EDGE_SWIPE_OPTIONS },
];
