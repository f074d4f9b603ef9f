import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AvatarStack } from '../../components/AvatarStack';
import { RouteCover } from '../../components/covers/RouteCover';
import { HeroCard } from '../../components/HeroCard';
import { RouteMap } from '../../components/map/RouteMap';
import { InvitationPrompt } from '../../components/rides/InvitationPrompt';
import { isRideOver } from '../../components/rides/isRideOver';
import { JoinButton } from '../../components/rides/JoinButton';
import { RideHeadline } from '../../components/rides/RideHeadline';
import { RideStatePill } from '../../components/rides/RideStatePill';
import { RideStatistics } from '../../components/rides/RideStatistics';
import { useFitScoreSheet } from '../../components/rides/useFitScoreSheet';
import { VerdictPill } from '../../components/rides/VerdictPill';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { joinFacts } from '../../i18n/joinFacts';
import { sizes, spacing } from '../../theme/dimensions';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

// Keeps the route clear of the verdict pill and of the map's attribution.
const MAP_PADDING = { top: 52, bottom: 28 };

function RoutePicture({ ride }) {
  const style = { height: useIsCompactWidth() ? sizes.compactHeroMap : sizes.heroMap };

  if (ride.cover) {
    return <RouteCover cover={ride.cover} style={style} />;
  }
  return (
    <RouteMap
      polyline={ride.polyline}
      meetingPoint={{ lat: ride.meetLat, lon: ride.meetLon }}
      padding={MAP_PADDING}
      style={style}
    />
  );
}

function JoinRow({ ride, ...joinHandlers }) {
  const { t } = useTranslation('rides');

  const { joinedCount, capacity } = ride;

  return (
    <Row gap="xl" align="flex-start" justify="space-between">
      <Row style={styles.buttonHeight}>
        <AvatarStack riders={ride.participants} maxCount={3} />
        <Text variant="caption">{t('seats', { joinedCount, capacity })}</Text>
      </Row>
      {isRideOver(ride) || ride.participantState === 'joined' ? (
        <RideStatePill ride={ride} style={styles.buttonHeight} />
      ) : (
        <JoinButton ride={ride} {...joinHandlers} style={styles.joinButton} />
      )}
    </Row>
  );
}

export function RideHero({ ride, onJoinStart, onJoined }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const { scoreSheet, openScoreSheet } = useFitScoreSheet(ride);

  const Actions = ride.participantState === 'invited' ? InvitationPrompt : JoinRow;

  const media = (
    <View>
      <RoutePicture ride={ride} />
      <ThemeProvider>
        <Row style={styles.pills}>
          <VerdictPill verdict={ride.verdict} />
          {ride.status === 'full' && <StatusPill tone="warning" label={t('state.full')} />}
        </Row>
      </ThemeProvider>
    </View>
  );
  return (
    <>
      <HeroCard
        testID="ride-hero"
        media={media}
        aria-label={joinFacts([ride.title, t(`verdict.${ride.verdict}`)])}
        onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
      >
        <RideHeadline ride={ride} onScorePress={openScoreSheet} />
        <RideStatistics ride={ride} size="medium" />
        <Actions ride={ride} onJoinStart={onJoinStart} onJoined={onJoined} />
      </HeroCard>
      {scoreSheet}
    </>
  );
}

const styles = StyleSheet.create({
  pills: { position: 'absolute', top: spacing.lg, left: spacing.lg },
  buttonHeight: { minHeight: sizes.button },
  joinButton: { flex: 1, maxWidth: 172 },
});
