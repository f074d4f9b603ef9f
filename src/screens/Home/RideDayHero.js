import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { FactLine } from '../../components/FactLine';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { AnnouncementCard } from '../../components/rideDay/AnnouncementCard';
import { hasWeatherNews, WeatherCallNotice } from '../../components/rideDay/WeatherCallNotice';
import { RideMap } from '../../components/rides/RideMap';
import { Row } from '../../components/Row';
import { StatisticRow } from '../../components/StatisticRow';
import { Text } from '../../components/Text';
import { useDirections } from '../../components/useDirections';
import { useCurrentMinute } from '../../data/useCurrentMinute';
import { appendBadgeCount } from '../../i18n/appendBadgeCount';
import { joinFacts } from '../../i18n/joinFacts';
import { moment } from '../../i18n/moment';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

const MAP_HEIGHT = 184;
const COMPACT_MAP_HEIGHT = 120;
const MAP_PADDING = { top: 22, bottom: 22 };

function Countdown({ ride }) {
  const { t } = useTranslation('rideDay');
  const { formatDuration } = useFormatters();
  const nowMs = useCurrentMinute();
  const variant = useIsCompactWidth() ? 'heading' : 'title';

  const nextEvent = [
    { textKey: 'day.meetIn', at: moment(ride.timeline.meetAt) },
    { textKey: 'day.rollOutIn', at: moment(ride.startAt) },
  ].find(({ at }) => at.isAfter(nowMs));

  return (
    <Text variant={variant}>
      {nextEvent
        ? t(nextEvent.textKey, { duration: formatDuration(nextEvent.at.diff(nowMs, 'seconds')) })
        : t('day.underWay')}
    </Text>
  );
}

export function RideDayHero({ ride, unreadMessageCount }) {
  const { t } = useTranslation('rideDay');
  const navigation = useNavigation();
  const { formatTimeWithoutZone } = useFormatters();
  const openDirections = useDirections();
  const height = useIsCompactWidth() ? COMPACT_MAP_HEIGHT : MAP_HEIGHT;

  const { meetAt, finishAt, finishLabel } = ride.timeline;
  const times = [
    ['day.meet', meetAt],
    ['day.rollOut', ride.startAt],
    [finishLabel ? 'day.finish' : 'day.back', finishAt],
  ].map(([key, at]) => ({ label: t(key), value: formatTimeWithoutZone(at, ride.timeZone) }));
  const showsWeatherCall = ride.weatherCall?.status === 'pending' || hasWeatherNews(ride);
  const chatLabel = t('rides:detail.chat');

  return (
    <HeroCard
      testID="ride-day-hero"
      media={<RideMap ride={ride} distanceKm={0} padding={MAP_PADDING} style={{ height }} />}
      aria-label={ride.title}
      onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
    >
      <Column gap="none">
        <FactLine
          variant="secondary"
          facts={[ride.title, t('day.going', { count: ride.joinedCount })]}
        />
        <Countdown ride={ride} />
      </Column>
      <StatisticRow statistics={times} size="medium" />
      {showsWeatherCall && <WeatherCallNotice ride={ride} />}
      <AnnouncementCard ride={ride} numberOfLines={2} />
      <Row>
        <Icon icon={MapPin} size={16} color="textSecondary" />
        <Text color="textSecondary" isFlexible>
          {ride.meetLabel}
        </Text>
      </Row>
      <Row>
        <Button
          label={joinFacts([chatLabel, unreadMessageCount])}
          aria-label={appendBadgeCount(chatLabel, unreadMessageCount)}
          icon={MessageCircle}
          variant="secondary"
          onPress={() => navigation.navigate('RideChat', { rideId: ride.id })}
          style={styles.button}
        />
        <Button
          label={t('day.directions')}
          icon={Navigation}
          onPress={() => openDirections({ lat: ride.meetLat, lon: ride.meetLon })}
          style={styles.button}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
