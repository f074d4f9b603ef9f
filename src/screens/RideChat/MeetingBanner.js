import MapPin from 'lucide-react-native/icons/map-pin';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { HeroScope } from '../../theme/ThemeProvider';

export function MeetingBanner({ ride }) {
  const { formatDateTime } = useFormatters();
  const styles = useStyles();

  return (
    <Row testID="meeting-banner" style={styles.banner}>
      <HeroScope>
        <Icon icon={MapPin} size={16} color="accent" />
        <Text variant="label" style={styles.startTime}>
          {formatDateTime(ride.startAt, ride.timeZone)}
        </Text>
        <Text variant="secondary" numberOfLines={1} style={styles.meetLabel}>
          {ride.meetLabel}
        </Text>
      </HeroScope>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.heroSurface,
  },
  startTime: { flexShrink: 0 },
  meetLabel: { flexShrink: 1 },
}));
