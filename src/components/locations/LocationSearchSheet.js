import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSearchLocationsQuery } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { useSearchText } from '../../data/useSearchText';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';
import { SearchField } from '../form/SearchField';
import { ListRow } from '../ListRow';
import { Sheet } from '../sheets/Sheet';
import { EmptyState } from '../states/EmptyState';
import { QueryContent } from '../states/QueryContent';
import { RowSkeleton } from '../states/RowSkeleton';
import { Text } from '../Text';
import { LOCATION_ICONS } from './locationIcons';

function LocationRow({ location, onPress }) {
  const { formatDistance } = useFormatters();
  const { kind, name, description, distanceKm } = location;
  const distance = distanceKm !== null && formatDistance(distanceKm, distanceKm < 10 ? 1 : 0);

  return (
    <ListRow
      icon={LOCATION_ICONS[kind]}
      title={name}
      subtitle={description}
      badge={distance && <Text color="textSecondary">{distance}</Text>}
      hasChevron={false}
      onPress={onPress}
      style={styles.row}
    />
  );
}

export function LocationSearch({ origin, kind, countryCode, onSelect }) {
  const { t } = useTranslation('locations');
  const { searchText, setSearchText, query } = useSearchText();
  const search = useSearchLocationsQuery(
    { query, kind, countryCode, lat: origin?.lat, lon: origin?.lon },
    { skip: query === '' },
  );

  const noResults = (
    <EmptyState
      illustration="search"
      title={t('common:noMatches', { query })}
      message={t('noResults', { context: kind })}
    />
  );
  const results = (
    <QueryContent
      query={search}
      skeleton={<RowSkeleton count={4} />}
      isEmpty={({ items }) => items.length === 0}
      empty={noResults}
    >
      {({ items }) =>
        items.map(location => (
          <LocationRow key={location.id} location={location} onPress={() => onSelect(location)} />
        ))
      }
    </QueryContent>
  );
  return (
    <>
      <SearchField
        autoFocus
        value={searchText}
        placeholder={t('placeholder', { context: kind })}
        maxLength={FIELD_LIMITS.searchLocations.query.maxLength}
        onChangeText={setSearchText}
        style={styles.searchField}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {query === '' ? <Text variant="secondary">{t('hint', { context: kind })}</Text> : results}
      </ScrollView>
    </>
  );
}

/**
 * Searches the server's locations, and closes itself after a choice.
 *
 * @param {object} props
 * @param {{lat: number, lon: number}} [props.origin] Nearer results rank higher.
 * @param {'town'} [props.kind] Restricts the results, as does `countryCode`.
 * @param {(location: object) => void} props.onSelect
 */
export function LocationSearchSheet({
  isVisible,
  title,
  footer,
  onSelect,
  onClose,
  ...searchProps
}) {
  function handleSelect(location) {
    onClose();
    onSelect(location);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      footer={footer}
      isScrollable={false}
      isFullHeight
      onClose={onClose}
    >
      <LocationSearch onSelect={handleSelect} {...searchProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  results: { paddingHorizontal: spacing.gutter },
  row: { paddingHorizontal: 0 },
});
