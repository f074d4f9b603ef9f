import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../StatusPill';
import { isRideOver } from './isRideOver';

const APPEARANCES = {
  cancelled: { tone: 'danger', icon: Ban },
  done: { tone: 'neutral', icon: CircleCheck },
  organising: { tone: 'primary', icon: Flag },
  joined: { tone: 'primary', icon: CircleCheck },
};

function getRideState(ride) {
  if (isRideOver(ride)) {
    return ride.status;
  }
  return ride.isOrganiser ? 'organising' : ride.participantState;
}

/** Renders nothing for an upcoming ride that the rider has not joined. */
export function RideStatePill({ ride, style }) {
  const { t } = useTranslation('rides');
  const state = getRideState(ride);

  if (!APPEARANCES[state]) {
    return null;
  }
  return <StatusPill label={t(`state.${state}`)} {...APPEARANCES[state]} style={style} />;
}
