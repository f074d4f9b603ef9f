import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';

/** @param {object} summary The result of `summarizeImport`. */
export function useImportHeading({
  phase,
  fileCount,
  finishedCount,
  importedCount,
  remainingCount,
}) {
  const { t } = useTranslation('fileImport');
  const { formatNumber } = useFormatters();

  if (phase === 'running') {
    const position = Math.min(finishedCount + 1, fileCount);
    return t('running', { position: formatNumber(position), total: formatNumber(fileCount) });
  }
  if (phase === 'offline') {
    return t('paused');
  }
  if (importedCount > 0) {
    return t('finished', { count: importedCount, rideCount: formatNumber(importedCount) });
  }
  return t(remainingCount > 0 ? 'stopped' : 'nothingAdded');
}
