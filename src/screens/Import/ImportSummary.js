import { useTranslation } from 'react-i18next';
import { useImportHeading } from '../../components/activities/useImportHeading';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { HeroCard } from '../../components/HeroCard';
import { OnlineButton } from '../../components/OnlineButton';
import { StatisticRow } from '../../components/StatisticRow';
import { Text } from '../../components/Text';
import { useImportActions } from '../../data/activityImport/useActivityImport';
import { useFormatters } from '../../i18n/useFormatters';

export function ImportSummary({ summary, onChooseFiles }) {
  const { t } = useTranslation('fileImport');
  const { formatNumber } = useFormatters();
  const { cancelImport } = useImportActions();
  const heading = useImportHeading(summary);

  const { imported, duplicate, skipped, plannedRoute, failed } = summary.entriesByStatus;
  const statistics = [
    { label: t('sections.imported'), value: formatNumber(imported.length) },
    { label: t('sections.duplicate'), value: formatNumber(duplicate.length) },
    { label: t('sections.skipped'), value: formatNumber(skipped.length + plannedRoute.length) },
    { label: t('sections.failed'), value: formatNumber(failed.length) },
  ];
  const { hasEnded } = summary;
  const hasCelebration =
    hasEnded &&
    summary.progresses.some(({ challenges }) => challenges.some(change => change.isNewlyCompleted));
  // A screen has one hero card, and a celebration takes precedence.
  const Container = hasCelebration ? Card : HeroCard;

  return (
    <Container>
      <Text variant="heading" role="heading" aria-live={summary.isRunning ? 'off' : 'polite'}>
        {heading}
      </Text>
      {!hasEnded && (
        <>
          <ProgressBar label={t('title')} fraction={summary.fraction} />
          <Text variant="secondary">{t(`hints.${summary.phase}`)}</Text>
        </>
      )}
      {hasEnded && !summary.isComplete && <Text variant="secondary">{t('unfinished')}</Text>}
      <StatisticRow statistics={statistics} />
      {hasEnded ? (
        <OnlineButton
          variant="secondary"
          size="small"
          label={t('chooseMore')}
          onPress={onChooseFiles}
        />
      ) : (
        <Button variant="secondary" size="small" label={t('cancel')} onPress={cancelImport} />
      )}
    </Container>
  );
}
