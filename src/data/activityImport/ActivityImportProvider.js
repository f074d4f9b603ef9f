import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectAccountValue } from '../accountDataSlice';
import { api } from '../api';
import { selectIsOffline } from '../connectivitySlice';
import { usePlatformAdapters } from '../PlatformAdaptersContext';
import { selectProfile } from '../sessionSlice';
import { createImportJob } from './createImportJob';
import { ImportEffects } from './ImportEffects';
import { summarizeImport } from './summarizeImport';
import { ImportActionsContext, ImportSummaryContext } from './useActivityImport';

const selectAccountId = state => selectProfile(state)?.id;

const selectResumeKey = state =>
  selectAccountValue(state, { accountId: selectAccountId(state), key: 'importResumeKey' });

function createImportActions({ store, fileSystem, setSummary }) {
  let job = null;

  function discardJob({ keptFiles }) {
    job?.dispose();
    job = null;
    setSummary(null);
    fileSystem.deleteImportCopies({ keptFiles });
  }

  return {
    /** Adds `files` to the import in progress, or replaces one that has ended. */
    importFiles(files) {
      if (!job?.isInProgress()) {
        discardJob({ keptFiles: files });
        job = createImportJob({
          fileSystem,
          uploadActivity: args =>
            store.dispatch(
              api.endpoints.createActivity.initiate(
                { ...args, skipsInvalidation: true },
                { track: false },
              ),
            ),
          isOffline: () => selectIsOffline(store.getState()),
          resumeKey: selectResumeKey(store.getState()),
          onChange: state => setSummary(summarizeImport(state)),
        });
      }
      job.addFiles(files);
    },
    resumeImport: () => job.resumeImport(),
    cancelImport: () => job.cancelImport(),
    resolveManualMatch: (entry, choice) => job.resolveManualMatch(entry, choice),
    markSavedAsRoute: (entry, routeId) => job?.markSavedAsRoute(entry, routeId),
    dismissImport: () => discardJob({ keptFiles: [] }),
  };
}

/** Holds the import above the navigator, so that it goes on while the rider uses the app. */
export function ActivityImportProvider({ children }) {
  const store = useStore();
  const { fileSystem } = usePlatformAdapters();
  const accountId = useSelector(selectAccountId);
  const isOffline = useSelector(selectIsOffline);
  const [summary, setSummary] = useState(null);
  const [actions] = useState(() => createImportActions({ store, fileSystem, setSummary }));
  const hasReconnected = summary?.phase === 'offline' && !isOffline;

  // No file may be uploaded to the next account.
  useEffect(() => (accountId ? actions.dismissImport : undefined), [actions, accountId]);

  useEffect(() => {
    if (hasReconnected) {
      actions.resumeImport();
    }
  }, [actions, hasReconnected]);

  return (
    <ImportActionsContext value={actions}>
      <ImportSummaryContext value={summary}>{children}</ImportSummaryContext>
      {summary && <ImportEffects summary={summary} />}
    </ImportActionsContext>
  );
}
