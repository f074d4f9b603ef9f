import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { ConnectivityMonitor } from './ConnectivityMonitor';
import { createStore } from './createStore';
import { usePlatformAdapters } from './PlatformAdaptersContext';
import { TokenRevoker } from './TokenRevoker';

/** Renders nothing until the stored session is restored, so Sign-in never flashes at launch. */
export function DataProvider({ children }) {
  const platformAdapters = usePlatformAdapters();
  const [store, setStore] = useState(null);

  useEffect(() => {
    createStore(platformAdapters).then(setStore);
  }, [platformAdapters]);

  if (!store) {
    return null;
  }
  return (
    <Provider store={store}>
      <ConnectivityMonitor />
      <TokenRevoker />
      {children}
    </Provider>
  );
}
