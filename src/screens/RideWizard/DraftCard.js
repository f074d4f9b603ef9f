import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { FactLine } from '../../components/FactLine';
import { HeroCard } from '../../components/HeroCard';
import { RouteMap } from '../../components/map/RouteMap';
import { Illustration } from '../../components/states/Illustration';
import { StatusPill } from '../../components/StatusPill';
import { StepIndicator } from '../../components/StepIndicator';
import { Text } from '../../components/Text';
import { useGetRouteQuery } from '../../data/api';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';
import { RIDE_STEPS, STEP_COUNT } from './form/rideSteps';

export function DraftCard({ draft, onPress }) {
  const { t } = useTranslation('wizard');
  const { formatDateTime } = useFormatters();
  const routeId = draft.route.routeIds[draft.route.mode];
  const { currentData: route } = useGetRouteQuery({ id: routeId }, { skip: !routeId });

  const { startAt, timeZone, meetLabel } = draft.values;
  const title = draft.values.title.trim() || t('draft.untitled');
  const { number } = RIDE_STEPS.find(step => step.name === draft.stepName);

  const media = route ? (
    <RouteMap
      polyline={route.polyline}
      straightRanges={route.straightRanges}
      padding={spacing.xl}
      style={styles.map}
    />
  ) : (
    <Illustration name="route" size="banner" />
  );
  return (
    <HeroCard media={media} aria-label={title} onPress={onPress}>
      <Column gap="sm">
        <StatusPill
          icon={FilePen}
          tone="accent"
          label={t('progress', { number, total: STEP_COUNT })}
        />
        <Text variant="heading">{title}</Text>
        <FactLine variant="secondary" facts={[formatDateTime(startAt, timeZone), meetLabel]} />
      </Column>
      <StepIndicator stepCount={STEP_COUNT} completedCount={number} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  map: { height: 166 },
});
