import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { MenuChip } from '../../components/MenuChip';
import { RangeChip } from '../../components/RangeChip';
import { TagChips } from '../../components/rides/TagChips';
import { useRideFormatters } from '../../components/rides/useRideFormatters';
import { useProfile } from '../../data/useSession';
import { DATE_RANGE_NAMES } from './dateRanges';

export function RideFilterBar({ search, onChangeRadius }) {
  const { t } = useTranslation('rides');
  const { travelRadiusKm } = useProfile();
  const { formatTravelRadius } = useRideFormatters();

  const { filters, sort, changeFilters, changeSort } = search;
  const isForBeginners = sort === 'beginners';

  // The filters that "Find a first ride" sets.
  const firstRideChips = (
    <>
      <RangeChip
        quantity="distance"
        label={t('common:statistics.distance')}
        anyLabel={t('discover.anyDistance')}
        value={filters.distanceIndex}
        onChange={distanceIndex => changeFilters({ distanceIndex })}
      />
      <RangeChip
        quantity="speed"
        label={t('common:statistics.pace')}
        anyLabel={t('discover.anyPace')}
        value={filters.paceIndex}
        onChange={paceIndex => changeFilters({ paceIndex })}
      />
    </>
  );
  // The key scrolls the row back to its first chip when that changes.
  return (
    <ChipRow key={`${Boolean(filters.bounds)} ${isForBeginners}`}>
      {filters.bounds && (
        <Chip
          label={t('discover.mapArea')}
          icon={X}
          isSelected
          onPress={() => changeFilters({ bounds: null })}
        />
      )}
      {isForBeginners && firstRideChips}
      <Chip
        label={t('discover.nearMe')}
        icon={Navigation}
        isSelected={search.isNearMe}
        onPress={search.toggleNearMe}
      />
      <MenuChip
        label={t('discover.date.title')}
        anyLabel={t('discover.date.any')}
        options={DATE_RANGE_NAMES.map(value => ({ value, label: t(`discover.date.${value}`) }))}
        value={filters.dateRange}
        onChange={dateRange => changeFilters({ dateRange })}
      />
      <Chip
        label={t('discover.onMyPace')}
        isSelected={filters.isOnMyPace}
        onPress={() => changeFilters({ isOnMyPace: !filters.isOnMyPace })}
      />
      {!isForBeginners && firstRideChips}
      <RangeChip
        quantity="elevation"
        label={t('discover.climbing')}
        anyLabel={t('discover.anyClimbing')}
        value={filters.climbIndex}
        onChange={climbIndex => changeFilters({ climbIndex })}
      />
      <TagChips tags={filters.tags} onChange={tags => changeFilters({ tags })} />
      <MenuChip
        label={t('discover.sort.title')}
        anyLabel={t('discover.sort.date')}
        options={['fit', 'nearest', 'beginners'].map(value => ({
          value,
          label: t(`discover.sort.${value}`),
        }))}
        value={sort === 'date' ? null : sort}
        onChange={value => changeSort(value ?? 'date')}
      />
      {!filters.bounds && (
        <Chip
          label={formatTravelRadius(travelRadiusKm)}
          icon={MapPin}
          hasMenu
          onPress={onChangeRadius}
        />
      )}
    </ChipRow>
  );
}
