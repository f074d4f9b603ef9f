import Bike from 'lucide-react-native/icons/bike';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import { HexagonBadge } from '../HexagonBadge';

const ICONS_BY_KIND = {
  rally: { distance: Bike, elevation: Mountain, rides: CalendarCheck, time: Timer },
  sprint: { distance: Flag, elevation: MountainSnow, time: Hourglass },
  route: { distance: Route },
};

/** Gold once the challenge is completed. */
export function ChallengeBadge({ challenge: { kind, metric, progress }, size }) {
  return (
    <HexagonBadge
      icon={ICONS_BY_KIND[kind][metric]}
      tone={progress?.completedAt ? 'points' : 'accent'}
      size={size}
    />
  );
}
