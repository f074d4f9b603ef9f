import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useRouteCursor } from '../../../components/map/RouteCursor';
import { STOP_ICONS } from '../../../components/map/stopIcons';
import { useRideFormatters } from '../../../components/rides/useRideFormatters';
import { RoundIcon } from '../../../components/RoundIcon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/dimensions';
import { RIDE_LIMITS } from '../form/rideSteps';
import { AddStopChips } from './AddStopChips';
import { DEFAULT_MINUTES_BY_KIND, locateStop } from './draftStops';
import { StopSheet } from './StopSheet';

const MAX_STOP_COUNT = RIDE_LIMITS.stops.maxItems;

export function StopsCard({ route, wizard: { values, errors, setStops } }) {
  const { t } = useTranslation('ridePlan');
  const { listStopFacts } = useRideFormatters();
  const [cursorKm] = useRouteCursor();
  // The index after the last stop stands for a new one.
  const [editedIndex, setEditedIndex] = useState(null);

  const { stops } = values;
  const otherStops = stops.filter((_stop, index) => index !== editedIndex);
  const newStop = {
    kind: 'regroup',
    name: '',
    distanceKm: cursorKm ?? route.distanceKm / 2,
    durationMinutes: DEFAULT_MINUTES_BY_KIND.regroup,
  };

  function saveStop(stop) {
    setStops([...otherStops, locateStop(stop, route)]);
    setEditedIndex(null);
  }

  function removeStop() {
    setStops(otherStops);
    setEditedIndex(null);
  }

  return (
    <Card style={styles.card}>
      <Text variant="overline" role="heading">
        {t('stops.title')}
      </Text>
      <Field error={errors.stops?.message}>
        <View>
          {stops.map((stop, index) => (
            <ListRow
              key={index}
              leading={<RoundIcon icon={STOP_ICONS[stop.kind]} />}
              title={stop.name}
              facts={listStopFacts(stop)}
              badge={<Icon icon={Pencil} size={17} />}
              accessibilityHint={t('stops.editTitle')}
              onPress={() => setEditedIndex(index)}
              style={styles.row}
            />
          ))}
        </View>
      </Field>
      {stops.length < MAX_STOP_COUNT ? (
        <AddStopChips
          routeId={route.id}
          stops={stops}
          onAdd={saveStop}
          onCreate={() => setEditedIndex(stops.length)}
        />
      ) : (
        <Text variant="secondary">{t('stops.limit', { count: MAX_STOP_COUNT })}</Text>
      )}
      {editedIndex !== null && (
        <StopSheet
          route={route}
          stop={stops[editedIndex] ?? newStop}
          otherStops={otherStops}
          onSave={saveStop}
          onRemove={editedIndex < stops.length ? removeStop : undefined}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.sm },
  row: { paddingHorizontal: 0 },
});
