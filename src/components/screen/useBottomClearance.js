import { createContext, useContext } from 'react';

export const BottomClearanceContext = createContext(0);

/** The bottom padding that keeps a screen's content clear of the tab bar and home indicator. */
export function useBottomClearance() {
  return useContext(BottomClearanceContext);
}
