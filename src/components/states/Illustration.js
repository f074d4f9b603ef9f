import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Swords from 'lucide-react-native/icons/swords';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Trophy from 'lucide-react-native/icons/trophy';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { HexagonBadge } from '../HexagonBadge';
import { ROUND_STROKE } from '../svgPaths';

const WIDTH = 330;
const HEIGHT = 150;
const BADGE_SIZE = 68;

/** Each drawing has a dotted route, and the [x, y] of the rider, of other riders and of a badge. */
const DRAWINGS = {
  chase: {
    path: 'M16 130C62 130 68 56 112 56S170 106 200 106 240 60 266 42 296 24 314 23',
    rider: [16, 130],
    others: [
      [266, 42],
      [290, 28],
      [314, 23],
    ],
  },
  climb: {
    path: 'M24 132C70 132 78 92 116 92S160 116 192 106 232 52 280 46',
    rider: [24, 132],
    others: [],
    badge: [280, 46],
  },
  detour: {
    path: 'M24 112C70 132 172 112 172 58 172 16 108 16 108 58 108 122 222 136 280 72',
    rider: [24, 112],
    others: [],
    badge: [280, 72],
  },
  meeting: {
    path: 'M24 122C84 132 84 52 165 62S246 132 306 122',
    rider: [24, 122],
    others: [[306, 122]],
    badge: [165, 62],
  },
};

const ILLUSTRATIONS = {
  route: DRAWINGS.chase,
  search: { ...DRAWINGS.detour, icon: Search },
  map: { ...DRAWINGS.detour, icon: MapPinned },
  offline: { ...DRAWINGS.detour, icon: WifiOff, tone: 'warning' },
  error: { ...DRAWINGS.detour, icon: TrafficCone, tone: 'warning' },
  friends: { ...DRAWINGS.meeting, icon: Users },
  chat: { ...DRAWINGS.meeting, icon: MessageCircle },
  battle: { ...DRAWINGS.meeting, icon: Swords, tone: 'points' },
  inbox: { ...DRAWINGS.climb, icon: Bell },
  calendar: { ...DRAWINGS.climb, icon: CalendarDays },
  upload: { ...DRAWINGS.climb, icon: Upload },
  shield: { ...DRAWINGS.climb, icon: ShieldCheck },
  trophy: { ...DRAWINGS.climb, icon: Trophy, tone: 'points' },
};

function getRelativePosition([x, y]) {
  return { left: `${(100 * x) / WIDTH}%`, top: `${(100 * y) / HEIGHT}%` };
}

export function Illustration({ name, maxWidth = WIDTH }) {
  const { colors } = useTheme();
  const { path, rider, others, badge, icon, tone = 'primary' } = ILLUSTRATIONS[name];

  return (
    <View aria-hidden style={[styles.container, { maxWidth }]}>
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path
            {...ROUND_STROKE}
            d={path}
            stroke={colors.accent}
            strokeWidth={3.5}
            strokeDasharray={[1.5, 10]}
          />
          {others.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={8} fill={colors.text} />
          ))}
          <Circle
            cx={rider[0]}
            cy={rider[1]}
            r={9}
            fill={colors.accentFill}
            stroke={colors.onFill}
            strokeWidth={3}
          />
        </Svg>
        {icon && (
          <View style={[styles.badge, getRelativePosition(badge)]}>
            <HexagonBadge icon={icon} tone={tone} size={BADGE_SIZE} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', alignSelf: 'center' },
  canvas: { aspectRatio: WIDTH / HEIGHT },
  badge: { position: 'absolute', marginTop: -BADGE_SIZE / 2, marginLeft: -BADGE_SIZE / 2 },
});
