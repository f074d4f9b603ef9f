import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Route from 'lucide-react-native/icons/route';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STOP_ICONS } from '../../../components/map/stopIcons';
import { PillRow } from '../../../components/PillRow';
import { OptionRow } from '../../../components/sheets/OptionRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import { transferStop } from './draftStops';

/** Asks what becomes of `stops`, which were placed on another route. Closing it keeps them all. */
export function RouteChangeSheet({ stops, route, onChange }) {
  const { t } = useTranslation('ridePlan');

  const transfers = stops.map(stop => transferStop(stop, route));
  const allStops = transfers.map(({ stop }) => stop);
  const passedStops = transfers.filter(({ isOnRoute }) => isOnRoute).map(({ stop }) => stop);
  const missedStops = allStops.filter(stop => !passedStops.includes(stop));
  const hasMissedStops = missedStops.length > 0;
  const options = [
    {
      value: allStops,
      icon: MapPinCheck,
      label: t('routeChange.keepAll'),
      description: t('routeChange.keepAllHint', {
        context: hasMissedStops ? 'offRoute' : undefined,
      }),
    },
    hasMissedStops &&
      passedStops.length > 0 && {
        value: passedStops,
        icon: Route,
        label: t('routeChange.keepOnRoute'),
      },
    { value: [], icon: Trash2, label: t('routeChange.removeAll'), isDestructive: true },
  ];

  return (
    <Sheet isVisible title={t('routeChange.title')} onClose={() => onChange(allStops)}>
      <Text color="textSecondary">
        {t(hasMissedStops ? 'routeChange.offRoute' : 'routeChange.allOnRoute')}
      </Text>
      <PillRow
        pills={missedStops.map(({ name, kind }) => ({
          label: name,
          icon: STOP_ICONS[kind],
          tone: 'warning',
        }))}
      />
      <View>
        {options.filter(Boolean).map(option => (
          <OptionRow key={option.label} option={option} onSelect={onChange} />
        ))}
      </View>
    </Sheet>
  );
}
