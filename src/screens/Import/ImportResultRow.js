import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/useSession';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { FileStatusCard } from './FileStatusCard';
import { ImportedActivityCard } from './ImportedActivityCard';
import { ManualMatchCard } from './ManualMatchCard';
import { SaveAsRouteButton } from './SaveAsRouteButton';

/** GPX has no mark for a planned route, but route planners write no timestamps. */
function canSaveAsRoute({ file, status, fileErrorCode }) {
  return (
    status === 'plannedRoute' ||
    (fileErrorCode === 'TOO_FEW_TIMED_POINTS' && /\.gpx/i.test(file.name))
  );
}

// Progress renders the list many times a second; a row changes only with its own entry.
export const ImportResultRow = memo(function ImportResultRow({ entry }) {
  const { t } = useTranslation('fileImport');
  const navigation = useNavigation();
  const { isOnboarded } = useProfile();
  const { file, status, fileErrorCode, apiError, conflictingId, routeId } = entry;

  if (status === 'imported') {
    return <ImportedActivityCard entry={entry} />;
  }
  if (status === 'manualMatch') {
    return <ManualMatchCard entry={entry} />;
  }
  if (status === 'duplicate') {
    const openActivity = () => navigation.navigate('ActivityDetail', { activityId: conflictingId });
    return <FileStatusCard file={file} status={status} onPress={openActivity} />;
  }
  if (routeId) {
    const openRoute = () => navigation.navigate('RouteDetail', { routeId });
    return (
      <FileStatusCard
        file={file}
        status="savedAsRoute"
        onPress={isOnboarded ? openRoute : undefined}
      />
    );
  }
  if (fileErrorCode) {
    return (
      <FileStatusCard
        file={file}
        status={status}
        title={status === 'failed' ? t('fileErrors.title') : undefined}
        message={t(`fileErrors.${fileErrorCode}`)}
      >
        {canSaveAsRoute(entry) && <SaveAsRouteButton entry={entry} />}
      </FileStatusCard>
    );
  }
  return (
    <FileStatusCard
      file={file}
      status={status}
      message={status === 'failed' && getErrorMessage(apiError)}
    />
  );
});
