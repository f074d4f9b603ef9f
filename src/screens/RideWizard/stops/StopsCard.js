import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { FactLine } from '../../../components/FactLine';
import { Field } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { useRouteCursor } from '../../../components/map/RouteCursor';
import { STOP_ICONS } from '../../../components/map/stopIcons';
import { useRideFormatters } from '../../../components/rides/useRideFormatters';
import { RoundIcon } from '../../../components/RoundIcon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme/dimensions';
import { RIDE_LIMITS } from '../form/rideSteps';
import { AddStopChips } from './AddStopChips';
import { DEFAULT_MINUTES_BY_KIND, locateStop } from './draftStops';
import { StopSheet } from './StopSheet';

const MAX_STOP_COUNT = RIDE_LIMITS.stops.maxItems;

function StopRow({ stop, onPress }) {
  const { t } = useTranslation('ridePlan');
  const { listStopFacts } = useRideFormatters();

  return (
    <Touchable accessibilityHint={t('stops.editTitle')} onPress={onPress} style={styles.row}>
      <RoundIcon icon={STOP_ICONS[stop.kind]} />
      <Column gap="none" isFlexible>
        <Text weight="semiBold">{stop.name}</Text>
        <FactLine variant="secondary" facts={listStopFacts(stop)} />
      </Column>
      <Icon icon={Pencil} size={17} />
    </Touchable>
  );
}

export function StopsCard({ route, wizard: { values, errors, setStops } }) {
  const { t } = useTranslation('ridePlan');
  const [cursorKm] = useRouteCursor();
  // An `editedIndex` of `stops.length` adds a stop.
  const [editedIndex, setEditedIndex] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const { stops } = values;
  const otherStops = stops.filter((_stop, index) => index !== editedIndex);
  const newStop = {
    kind: 'regroup',
    name: '',
    distanceKm: cursorKm ?? route.distanceKm / 2,
    durationMinutes: DEFAULT_MINUTES_BY_KIND.regroup,
  };

  function openSheet(index) {
    setEditedIndex(index);
    setIsSheetVisible(true);
  }

  function saveStops(nextStops) {
    setStops(nextStops);
    setEditedIndex(null);
  }

  return (
    <Card title={t('stops.title')} style={styles.card}>
      <Field error={errors.stops?.message}>
        <View>
          {stops.map((stop, index) => (
            <StopRow key={index} stop={stop} onPress={() => openSheet(index)} />
          ))}
        </View>
      </Field>
      {stops.length < MAX_STOP_COUNT ? (
        <AddStopChips
          routeId={route.id}
          stops={stops}
          onAdd={stop => saveStops([...stops, locateStop(stop, route)])}
          onCreate={() => openSheet(stops.length)}
        />
      ) : (
        <Text variant="secondary">{t('stops.limit', { count: MAX_STOP_COUNT })}</Text>
      )}
      {editedIndex !== null && (
        <StopSheet
          key={editedIndex}
          isVisible={isSheetVisible}
          route={route}
          stop={stops[editedIndex] ?? newStop}
          otherStops={otherStops}
          onSave={stop => saveStops([...otherStops, locateStop(stop, route)])}
          onRemove={editedIndex < stops.length ? () => saveStops(otherStops) : undefined}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
});
