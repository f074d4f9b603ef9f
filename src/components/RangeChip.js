import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';
import { MenuChip } from './MenuChip';
import { FILTER_RANGES } from './rangeFilters';

function getLabelKey({ min, max }) {
  if (min && max) {
    return 'filters.between';
  }
  return min ? 'filters.over' : 'filters.upTo';
}

/** An option for each filter range of `quantity`, with its index as the `value`. */
export function useRangeOptions(quantity) {
  const { t } = useTranslation('routes');
  const { units, getUnitLabel } = useFormatters();

  return FILTER_RANGES[quantity][units].map((range, index) => ({
    value: index,
    label: t(getLabelKey(range), { ...range, unit: getUnitLabel(quantity) }),
  }));
}

/** A MenuChip whose `value` is the index of one of the ranges of `quantity`. */
export function RangeChip({ quantity, ...chipProps }) {
  const options = useRangeOptions(quantity);

  return <MenuChip options={options} {...chipProps} />;
}
