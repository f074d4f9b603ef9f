import { useEffect, useState } from 'react';
import { useImportActions } from '../data/activityImport/useActivityImport';
import { usePlatformAdapters } from '../data/PlatformAdaptersContext';
import { navigationRef } from './navigationRef';

/** Holds the files that other apps open in this one until `canImport`, then imports them. */
export function useOpenedFiles({ canImport }) {
  const { openedFiles } = usePlatformAdapters();
  const { importFiles } = useImportActions();
  const [pendingUris, setPendingUris] = useState([]);

  useEffect(
    () => openedFiles.subscribe(uris => setPendingUris(current => [...current, ...uris])),
    [openedFiles],
  );

  useEffect(() => {
    if (!canImport || pendingUris.length === 0) {
      return;
    }
    setPendingUris(current => current.slice(pendingUris.length));
    navigationRef.navigate('Import', undefined, { pop: true });
    openedFiles.receiveFiles(pendingUris).then(importFiles);
  }, [canImport, pendingUris, openedFiles, importFiles]);
}
