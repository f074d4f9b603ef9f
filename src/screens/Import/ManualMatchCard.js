import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/OnlineButton';
import { Row } from '../../components/Row';
import { useImportActions } from '../../data/activityImport/useActivityImport';
import { useGetActivityQuery } from '../../data/api';
import { useFormatters } from '../../i18n/useFormatters';
import { FileStatusCard } from './FileStatusCard';

const VARIANTS_BY_CHOICE = { keep: 'secondary', replace: 'primary' };

export function ManualMatchCard({ entry }) {
  const { t } = useTranslation('fileImport');
  const { formatDate, formatDistance } = useFormatters();
  const { resolveManualMatch } = useImportActions();
  const { data: manualActivity } = useGetActivityQuery({ id: entry.conflictingId });

  const message =
    manualActivity &&
    t('manualMatch.message', {
      distance: formatDistance(manualActivity.distanceKm),
      date: formatDate(manualActivity.startedAt, manualActivity.timeZone),
    });

  return (
    <FileStatusCard file={entry.file} status="manualMatch" message={message}>
      <Row align="flex-start">
        {Object.entries(VARIANTS_BY_CHOICE).map(([choice, variant]) => (
          <OnlineButton
            key={choice}
            variant={variant}
            size="small"
            label={t(`manualMatch.${choice}`)}
            isBusy={entry.onManualMatch === choice}
            isDisabled={Boolean(entry.onManualMatch)}
            isFlexible
            onPress={() => resolveManualMatch(entry, choice)}
          />
        ))}
      </Row>
    </FileStatusCard>
  );
}
