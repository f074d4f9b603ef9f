/** For a screen with a map or a slider. From iOS 26, a swipe anywhere goes back by default. */
export const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };
