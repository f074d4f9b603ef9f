import { v4 as generateUuid } from 'uuid';
import { importFile } from './importFile';

const RATE_LIMITED_STATUS = 429;

/**
 * @typedef {object} ImportState
 * @property {'running' | 'offline' | 'idle'} phase An `offline` import resumes on reconnection.
 * @property {Record<string, object[]>} entriesByStatus An entry is `{id, file}` with its
 *   ImportResult. While the import runs, the first pending entry is the one in progress.
 * @property {number} fileFraction The progress of that entry.
 * @property {object[]} progresses The `progress` of each saved activity, in the order of saving.
 */

/** @type {ImportState} */
const INITIAL_STATE = {
  phase: 'idle',
  entriesByStatus: {
    pending: [],
    unsent: [],
    imported: [],
    manualMatch: [],
    duplicate: [],
    plannedRoute: [],
    skipped: [],
    failed: [],
  },
  fileFraction: 0,
  progresses: [],
};

/** Identifies a file in an archive across restarts. Null for any other file. */
export function getResumeKey({ zipEntry }) {
  return zipEntry ? `${zipEntry.zip.sizeBytes}:${zipEntry.headerOffset}:${zipEntry.crc}` : null;
}

/**
 * Imports files one after another, and passes each new ImportState to `onChange`.
 * @param {object} options
 * @param {string | null} options.resumeKey The file at which an earlier import was interrupted. Its
 *   archive starts there, and ends with the files before it.
 */
export function createImportJob({ fileSystem, uploadActivity, isOffline, resumeKey, onChange }) {
  const jobId = generateUuid();
  const jobController = new AbortController();
  let runController;
  let state = INITIAL_STATE;
  let entryCount = 0;

  /** The entry's Idempotency-Keys derive from its id. */
  function createEntry(file) {
    entryCount += 1;
    return { id: `${jobId}-${entryCount}`, file, status: 'pending' };
  }

  function updateState(changes) {
    state = { ...state, ...changes };
    if (!jobController.signal.aborted) {
      onChange(state);
    }
  }

  function updateEntries(changes) {
    updateState({ entriesByStatus: { ...state.entriesByStatus, ...changes }, fileFraction: 0 });
  }

  function changeEntry({ id, status }, changes) {
    const entries = state.entriesByStatus[status];
    updateEntries({
      [status]: entries.map(entry => (entry.id === id ? { ...entry, ...changes } : entry)),
    });
  }

  function startAtResumeKey(files) {
    const index = files.findIndex(file => getResumeKey(file) === resumeKey);
    return index < 0 ? files : files.slice(index).concat(files.slice(0, index));
  }

  /** A fragment that this import saved, and that `activity` has replaced, becomes a duplicate. */
  function recordSavedActivity(activity) {
    const { imported } = state.entriesByStatus;
    const isReplaced = entry => entry.activity.id === activity.id;
    updateState({ progresses: state.progresses.concat(activity.progress) });
    if (activity.outcome !== 'created') {
      imported
        .filter(isReplaced)
        .forEach(entry => recordResult(entry, { status: 'duplicate', conflictingId: activity.id }));
    }
  }

  function recordResult({ id, file, status, onManualMatch }, result) {
    const otherEntries = state.entriesByStatus[status].filter(entry => entry.id !== id);
    if (result.status === 'archive') {
      const archiveEntries = startAtResumeKey(result.files).map(createEntry);
      updateEntries({ pending: archiveEntries.concat(otherEntries) });
    } else if (result.status !== 'cancelled') {
      const finishedEntry = { id, file, onManualMatch, ...result };
      updateEntries({
        [status]: otherEntries,
        [result.status]: state.entriesByStatus[result.status].concat(finishedEntry),
      });
    }
  }

  async function importEntry(entry, options) {
    const result = await importFile(entry, { fileSystem, uploadActivity, ...options });
    if (result.activity) {
      recordSavedActivity(result.activity);
    }
    recordResult(entry, result);
    return result;
  }

  /** Resolves to the phase in which the import stops. */
  async function importPendingEntries(signal) {
    const onProgress = fileFraction => updateState({ fileFraction });
    while (state.entriesByStatus.pending.length > 0 && !signal.aborted) {
      if (isOffline()) {
        return 'offline';
      }
      const result = await importEntry(state.entriesByStatus.pending[0], { signal, onProgress });
      if (result.apiError?.status === RATE_LIMITED_STATUS) {
        break;
      }
    }
    return 'idle';
  }

  /** Imports the pending files, then the unsent ones. Does nothing while the import runs. */
  async function resumeImport() {
    if (state.phase === 'running') {
      return;
    }
    runController = new AbortController();
    const { pending, unsent } = state.entriesByStatus;
    const retriedEntries = unsent.map(({ apiError, ...entry }) => ({
      ...entry,
      status: 'pending',
    }));
    updateEntries({ pending: pending.concat(retriedEntries), unsent: [] });
    updateState({ phase: 'running' });
    updateState({ phase: await importPendingEntries(runController.signal) });
  }

  return {
    isInProgress: () => state.phase !== 'idle',
    resumeImport,
    addFiles(files) {
      updateEntries({ pending: files.map(createEntry).concat(state.entriesByStatus.pending) });
      return resumeImport();
    },
    cancelImport() {
      runController.abort();
      if (state.phase === 'offline') {
        updateState({ phase: 'idle' });
      }
    },
    /** Sends the entry again at once, whether or not the other files are being imported. */
    resolveManualMatch(entry, onManualMatch) {
      // A second tap passes the entry that the first one replaced.
      if (state.entriesByStatus.manualMatch.includes(entry)) {
        changeEntry(entry, { onManualMatch });
        importEntry({ ...entry, onManualMatch }, { signal: jobController.signal });
      }
    },
    markSavedAsRoute: (entry, routeId) => changeEntry(entry, { routeId }),
    dispose() {
      jobController.abort();
      runController.abort();
    },
  };
}
