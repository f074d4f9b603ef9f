import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { HighlightRow } from '../../components/routes/HighlightRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { groupMonthRanges } from './groupMonthRanges';

export function RouteGuide({ guide, safetyNotes }) {
  const { t } = useTranslation('routes');
  const { formatShortMonthName } = useFormatters();

  function formatMonthRange({ first, last }) {
    const names = { first: formatShortMonthName(first), last: formatShortMonthName(last) };
    return first === last ? names.first : t('season.range', names);
  }

  function formatSeason(months) {
    const rangeTexts = groupMonthRanges(months).map(formatMonthRange);
    return rangeTexts.join(t('season.separator')) || t('season.allYear');
  }

  const season = guide.bestMonths.length > 0 ? formatSeason(guide.bestMonths) : '';
  const adviceRows = [
    { icon: ShieldCheck, title: t('detail.safetyNotes'), subtitle: safetyNotes },
    { icon: Sun, title: t('detail.bestSeason'), subtitle: season },
    { icon: TrainFront, title: t('detail.trainAccess'), subtitle: guide.trainAccess },
  ].filter(row => row.subtitle);

  return (
    <>
      {Boolean(guide.description) && (
        <Card>
          <Text variant="overline" role="heading">
            {t('detail.about')}
          </Text>
          <Text>{guide.description}</Text>
        </Card>
      )}
      {guide.highlights.length > 0 && (
        <RowGroup title={t('detail.highlights')}>
          {guide.highlights.map((highlight, index) => (
            <HighlightRow key={index} highlight={highlight} index={index} />
          ))}
        </RowGroup>
      )}
      {adviceRows.length > 0 && (
        <RowGroup title={t('detail.beforeYouGo')}>
          {adviceRows.map(row => (
            <ListRow key={row.title} {...row} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
