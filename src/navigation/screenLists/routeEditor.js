import { MyRoutesScreen } from '../../screens/MyRoutes/MyRoutesScreen';
import { RouteEditorScreen } from '../../screens/RouteEditor/RouteEditorScreen';

export const routeEditorScreens = [
  { name: 'MyRoutes', component: MyRoutesScreen },
  // A swipe across the screen pans the map, so only one from the edge goes back.
  {
    name: 'RouteEditor',
    component: RouteEditorScreen,
    options: { fullScreenGestureEnabled: false },
  },
];
