import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { buildAdviceRows } from '../../components/routes/buildAdviceRows';
import { HighlightRow } from '../../components/routes/HighlightRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { groupMonthRanges } from './groupMonthRanges';

/** A ride's copy of a curated route has `advice` but no `guide`. A rider's route has neither. */
export function RouteGuide({ guide, advice }) {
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

  const { description, highlights = [], bestMonths = [] } = guide ?? {};
  const adviceRows = buildAdviceRows(advice, t);
  if (bestMonths.length > 0) {
    adviceRows.push({
      icon: Sun,
      title: t('detail.bestSeason'),
      subtitle: formatSeason(bestMonths),
    });
  }

  return (
    <>
      {Boolean(description) && (
        <Card title={t('detail.about')}>
          <Text>{description}</Text>
        </Card>
      )}
      {highlights.length > 0 && (
        <RowGroup title={t('detail.highlights')}>
          {highlights.map((highlight, index) => (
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
