import { createContext, useContext } from 'react';

/** Holds the adapters that the entry point injects into App: native ones, stand-ins or fakes. */
export const PlatformAdaptersContext = createContext(null);

export function usePlatformAdapters() {
  return useContext(PlatformAdaptersContext);
}
