import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { api, invalidateAfterWrite } from '../../data/api';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { importFile } from './importFile';

/**
 * Imports files one after another. An entry is `{id, file}` with its ImportResult; the id is also
 * its Idempotency-Key. `progress` is null unless an import is running.
 */
export function useActivityImport() {
  const dispatch = useDispatch();
  const { fileSystem, haptics } = usePlatformAdapters();
  const [entries, setEntries] = useState([]);
  const [progress, setProgress] = useState(null);
  const abortController = useRef(null);

  useEffect(() => () => abortController.current?.abort(), []);

  const pendingEntries = entries.filter(entry => entry.status === 'pending');

  async function importEntry({ id, file }, options) {
    const uploadActivity = body =>
      dispatch(
        api.endpoints.createActivity.initiate(
          { body, idempotencyKey: id, skipsInvalidation: true },
          { track: false },
        ),
      );
    const result = await importFile({ file, fileSystem, uploadActivity, ...options });
    setEntries(current =>
      current.map(entry => (entry.id === id ? { id, file, ...result } : entry)),
    );
    return result.status;
  }

  async function importEntries(batch) {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const statuses = [];
    for (const [index, entry] of batch.entries()) {
      const onProgress = fileFraction =>
        setProgress({ entryId: entry.id, index, fileCount: batch.length, fileFraction });
      onProgress(0);
      statuses.push(await importEntry(entry, { signal, onProgress }));
      if (signal.aborted || statuses.at(-1) === 'pending') {
        break;
      }
    }
    setProgress(null);
    dispatch(invalidateAfterWrite('createActivity'));
    if (statuses.includes('imported')) {
      haptics.triggerSuccess();
    }
  }

  function importFiles(files) {
    const newEntries = files.map(file => ({ id: generateUuid(), file, status: 'pending' }));
    setEntries(newEntries);
    return importEntries(newEntries);
  }

  return {
    entries,
    pendingEntries,
    progress,
    importFiles,
    resumeImport: () => importEntries(pendingEntries),
    cancelImport: () => abortController.current.abort(),
  };
}
