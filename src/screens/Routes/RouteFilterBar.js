import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { MenuChip } from '../../components/MenuChip';
import { Notice } from '../../components/Notice';
import { RangeChip } from '../../components/RangeChip';
import { useRouteOptions } from '../../components/routes/useRouteOptions';
import { api } from '../../data/api';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { usePagedQuery } from '../../data/usePagedQuery';
import { NO_FILTERS, hasActiveFilter } from './routeFilters';

export function RouteFilterBar({ filters, onChange }) {
  const { t } = useTranslation('routes');
  const { geolocation } = usePlatformAdapters();
  const { difficultyOptions, tagOptions } = useRouteOptions();
  const { firstPage } = usePagedQuery(api.endpoints.listCuratedRoutes);
  const [isPositionUnavailable, setIsPositionUnavailable] = useState(false);

  const areaOptions =
    firstPage?.areas.map(({ area, name }) => ({ value: area, label: name })) ?? [];

  function changeFilters(changes) {
    onChange(currentFilters => ({ ...currentFilters, ...changes }));
  }

  // A position can take seconds to arrive, so the list sorts by the rider's home until it does.
  async function sortByNearest() {
    changeFilters({ origin: {} });
    const position = await geolocation.getCurrentPosition();
    setIsPositionUnavailable(!position);
    if (position) {
      onChange(current => (current.origin ? { ...current, origin: position } : current));
    }
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={t('filters.all')}
          isSelected={!hasActiveFilter(filters)}
          onPress={() => onChange(NO_FILTERS)}
        />
        <Chip
          label={t('filters.nearMe')}
          icon={Navigation}
          isSelected={filters.origin !== null}
          onPress={filters.origin ? () => changeFilters({ origin: null }) : sortByNearest}
        />
        <Chip
          label={t('filters.easy')}
          isSelected={filters.isEasy}
          onPress={() => changeFilters({ isEasy: !filters.isEasy, difficulty: null })}
        />
        <MenuChip
          label={t('filters.area')}
          anyLabel={t('filters.anyArea')}
          options={areaOptions}
          value={filters.area}
          onChange={area => changeFilters({ area })}
        />
        <RangeChip
          quantity="distance"
          label={t('common:statistics.distance')}
          anyLabel={t('filters.anyDistance')}
          value={filters.distanceIndex}
          onChange={distanceIndex => changeFilters({ distanceIndex })}
        />
        <MenuChip
          label={t('difficulty')}
          anyLabel={t('filters.anyDifficulty')}
          options={difficultyOptions}
          value={filters.difficulty}
          onChange={difficulty => changeFilters({ difficulty, isEasy: false })}
        />
        {tagOptions.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={filters.tag === value}
            onPress={() => changeFilters({ tag: filters.tag === value ? null : value })}
          />
        ))}
      </ChipRow>
      {filters.origin && isPositionUnavailable && <Notice message={t('filters.nearHome')} />}
    </>
  );
}
