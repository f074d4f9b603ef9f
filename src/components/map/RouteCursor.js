import { createContext, useContext, useState } from 'react';

/**
 * `[cursorKm, setCursorKm]`: the distance along a route that its ElevationProfile selects and its
 * RouteMap marks, or null.
 */
export const RouteCursorContext = createContext([null, () => {}]);

/** Holds the cursor below the screen, so that a drag renders only the profile and the map. */
export function RouteCursorProvider({ children }) {
  const cursorState = useState(null);

  return <RouteCursorContext value={cursorState}>{children}</RouteCursorContext>;
}

export function useRouteCursor() {
  return useContext(RouteCursorContext);
}
