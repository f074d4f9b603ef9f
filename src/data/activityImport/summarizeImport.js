/** @param {import('./createImportJob').ImportState} state */
export function summarizeImport({ phase, entriesByStatus, fileFraction, progresses }) {
  const { pending, unsent, imported, manualMatch } = entriesByStatus;
  const fileCount = Object.values(entriesByStatus).reduce((sum, { length }) => sum + length, 0);
  const finishedCount = fileCount - pending.length;
  const remainingCount = pending.length + unsent.length;
  const hasEnded = phase === 'idle';

  return {
    phase,
    entriesByStatus,
    progresses,
    fileCount,
    finishedCount,
    remainingCount,
    importedCount: imported.length,
    fraction: (finishedCount + fileFraction) / fileCount,
    isRunning: phase === 'running',
    hasEnded,
    isComplete: hasEnded && remainingCount + manualMatch.length === 0,
  };
}
