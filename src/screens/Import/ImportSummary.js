import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { HeroCard } from '../../components/HeroCard';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { StatisticRow } from '../../components/StatisticRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';

const COUNTED_STATUSES = ['imported', 'duplicate', 'failed'];

export function ImportSummary({ entries, progress, onChooseFiles }) {
  const { t } = useTranslation('fileImport');
  const { formatNumber } = useFormatters();
  const offlineReason = useOfflineReason();

  const countEntries = status => entries.filter(entry => entry.status === status).length;
  const statistics = COUNTED_STATUSES.map(status => ({
    label: t(`counts.${status}`),
    value: formatNumber(countEntries(status)),
  }));
  const hasCompletedChallenge = entries.some(entry =>
    entry.activity?.progress.challenges.some(change => change.isNewlyCompleted),
  );
  // A screen has one hero card, and a celebration takes precedence.
  const Container = hasCompletedChallenge && !progress ? Card : HeroCard;

  function formatHeading() {
    if (progress) {
      return t('running', { position: progress.index + 1, total: progress.fileCount });
    }
    if (countEntries('pending') > 0) {
      return t('stopped');
    }
    const count = countEntries('imported');
    return count > 0 ? t('finished', { count }) : t('nothingAdded');
  }

  return (
    <Container>
      <Text variant="heading" role="heading" aria-live="polite">
        {formatHeading()}
      </Text>
      {progress && (
        <ProgressBar
          label={t('title')}
          fraction={(progress.index + progress.fileFraction) / progress.fileCount}
        />
      )}
      <StatisticRow statistics={statistics} />
      {!progress && (
        <Button
          variant="secondary"
          size="small"
          label={t('chooseMore')}
          disabledReason={offlineReason}
          onPress={onChooseFiles}
        />
      )}
    </Container>
  );
}
