import Calendar from 'lucide-react-native/icons/calendar';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Route from 'lucide-react-native/icons/route';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useFormatters } from '../../../i18n/useFormatters';
import { ExtrasRow } from './ExtrasRow';

/** A row for each earlier step, which opens it. It needs no request, so it also shows offline. */
export function StepSummary({ wizard, ...groupProps }) {
  const { t } = useTranslation('wizard');
  const { formatDateTime, formatDistance, formatPaceBand } = useFormatters();

  const { values, route, editedRide, openStep } = wizard;
  const groupFacts = [
    formatPaceBand(values.paceBand.minKmh, values.paceBand.maxKmh),
    t('group.capacity', { capacity: values.capacity }),
    t(`group.visibility.${values.visibility}`),
  ];
  const inviteeNames = values.invitees.map(invitee => invitee.displayName);
  const rows = [
    { stepName: 'title', icon: PencilLine, facts: [values.title] },
    { stepName: 'start', icon: Calendar, facts: [formatDateTime(values.startAt, values.timeZone)] },
    {
      stepName: 'route',
      icon: Route,
      facts: [
        route.line && formatDistance(route.line.distanceKm),
        values.stops.length > 0 && t('ridePlan:stops.count', { count: values.stops.length }),
      ],
    },
    { stepName: 'meeting', icon: MapPin, facts: [values.meetLabel] },
    { stepName: 'pace', icon: Gauge, facts: groupFacts },
    // The riders of a published ride are invited on a screen of their own.
    !editedRide && {
      stepName: 'invitees',
      icon: UserPlus,
      facts: inviteeNames.length > 0 ? inviteeNames : [t('invitees.none')],
    },
  ];

  return (
    <RowGroup {...groupProps}>
      {rows.filter(Boolean).map(({ stepName, icon, facts }) => (
        <ListRow
          key={stepName}
          icon={icon}
          title={t(`${stepName}.label`, { context: 'step' })}
          facts={facts}
          onPress={() => openStep(stepName)}
        />
      ))}
      <ExtrasRow wizard={wizard} />
    </RowGroup>
  );
}
