import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AvatarStack } from '../../components/AvatarStack';
import { FactLine } from '../../components/FactLine';
import { HeroCard } from '../../components/HeroCard';
import { RouteMap } from '../../components/map/RouteMap';
import { InvitationPrompt } from '../../components/rides/InvitationPrompt';
import { JoinButton } from '../../components/rides/JoinButton';
import { PaceStatusPill } from '../../components/rides/PaceStatusPill';
import { RideHeadline } from '../../components/rides/RideHeadline';
import { RideStatistics } from '../../components/rides/RideStatistics';
import { useFitScoreSheet } from '../../components/rides/useFitScoreSheet';
import { useRideFormatters } from '../../components/rides/useRideFormatters';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { joinFacts } from '../../i18n/joinFacts';
import { sizes, spacing } from '../../theme/dimensions';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

// Keeps the route clear of the pace status pill and of the map's attribution.
const MAP_PADDING = { top: 52, bottom: 28 };

function JoinRow({ ride, onJoined }) {
  const { t } = useTranslation('rides');

  const { joinedCount, capacity } = ride;

  return (
    <Row gap="xl" align="flex-start" justify="space-between">
      <Row style={styles.riders}>
        <AvatarStack riders={ride.participants} maxCount={3} />
        <Text variant="caption">{t('seats', { joinedCount, capacity })}</Text>
      </Row>
      <JoinButton ride={ride} onJoined={onJoined} style={styles.joinButton} />
    </Row>
  );
}

export function RideHero({ ride, polyline, onJoined }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const { formatFitReason } = useRideFormatters();
  const { scoreSheet, openScoreSheet } = useFitScoreSheet(ride);
  const isCompactWidth = useIsCompactWidth();

  const Actions = ride.participantState === 'invited' ? InvitationPrompt : JoinRow;
  const reasons = [formatFitReason(ride), ride.fit.isPreferredDay && t('reason.usualDay')];

  const map = (
    <View>
      <RouteMap
        polyline={polyline}
        meetingPoint={{ lat: ride.meetLat, lon: ride.meetLon }}
        padding={MAP_PADDING}
        style={{ height: isCompactWidth ? sizes.compactHeroMap : sizes.heroMap }}
      />
      <ThemeProvider>
        <PaceStatusPill paceStatus={ride.paceStatus} style={styles.pill} />
      </ThemeProvider>
    </View>
  );
  return (
    <>
      <HeroCard
        media={map}
        aria-label={joinFacts([ride.title, t(`paceStatus.${ride.paceStatus}`)])}
        onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
      >
        <RideHeadline ride={ride} onScorePress={openScoreSheet}>
          <FactLine variant="secondary" facts={reasons} />
        </RideHeadline>
        <RideStatistics ride={ride} size="medium" />
        <Actions ride={ride} onJoined={onJoined} />
      </HeroCard>
      {scoreSheet}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', top: spacing.lg, left: spacing.lg },
  riders: { minHeight: sizes.button },
  joinButton: { flex: 1, maxWidth: 172 },
});
