import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen. Screens use `useNavigation`. */
export const navigationRef = createNavigationContainerRef();
