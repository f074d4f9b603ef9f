import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Mountain from 'lucide-react-native/icons/mountain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { moment } from '../../i18n/moment';
import { useFormatters } from '../../i18n/useFormatters';
import { computeAverageSpeedKmh } from './manualActivityForm';

const MAX_USUAL_SPEED_KMH = 45;
const MAX_USUAL_CLIMBING_M_PER_KM = 100;

const WARNINGS = [
  {
    name: 'speed',
    icon: Gauge,
    appliesTo: body => computeAverageSpeedKmh(body) > MAX_USUAL_SPEED_KMH,
  },
  {
    name: 'climbing',
    icon: Mountain,
    appliesTo: body => body.elevationGainM / body.distanceKm > MAX_USUAL_CLIMBING_M_PER_KM,
  },
  {
    name: 'futureEnd',
    icon: Clock,
    appliesTo: body => moment(body.startedAt).add(body.movingTimeS, 'seconds').isAfter(),
  },
];

function Warnings({ body, warnings }) {
  const { t } = useTranslation('activities');
  const { formatDistance, formatElevation, formatSpeed } = useFormatters();

  const values = {
    speed: formatSpeed(computeAverageSpeedKmh(body)),
    elevation: formatElevation(body.elevationGainM),
    distance: formatDistance(body.distanceKm),
  };

  return warnings.map(({ name, icon }) => (
    <Notice key={name} tone="warning" icon={icon} message={t(`confirmation.${name}`, values)} />
  ));
}

/**
 * `requestSave(body)` calls `onSave(body)`, after the rider has confirmed any unusual value. The
 * app asks, not the server, because an entry that is queued offline is sent unattended.
 */
export function useEntryConfirmation(onSave) {
  const { t } = useTranslation('activities');
  const [pendingEntry, setPendingEntry] = useState(null);

  function requestSave(body) {
    const warnings = WARNINGS.filter(warning => warning.appliesTo(body));
    return warnings.length > 0 ? setPendingEntry({ body, warnings }) : onSave(body);
  }

  function handleConfirm() {
    setPendingEntry(null);
    onSave(pendingEntry.body);
  }

  const confirmationSheet = pendingEntry && (
    <ConfirmSheet
      isVisible
      title={t('confirmation.title')}
      message={t('confirmation.message')}
      confirmLabel={t('confirmation.confirm')}
      cancelLabel={t('confirmation.cancel')}
      onConfirm={handleConfirm}
      onClose={() => setPendingEntry(null)}
    >
      <Warnings {...pendingEntry} />
    </ConfirmSheet>
  );
  return { requestSave, confirmationSheet };
}
