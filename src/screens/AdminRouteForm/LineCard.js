import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { HeroCard } from '../../components/HeroCard';
import { RouteMap } from '../../components/map/RouteMap';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';

export function LineCard({ line, isReplaced, onEdit }) {
  const { t } = useTranslation('routes');
  const { formatDistance } = useFormatters();

  if (!line.polyline) {
    return (
      <EmptyState
        variant="card"
        title={t('form.line.title')}
        message={t('form.line.missing')}
        action={{ label: t('form.line.add'), onPress: onEdit }}
      />
    );
  }
  return (
    <HeroCard
      isCompact
      media={
        <RouteMap
          polyline={line.polyline}
          straightRanges={line.straightRanges}
          padding={spacing.xl}
          style={styles.map}
        />
      }
    >
      <Column gap="xs">
        <Text variant="cardTitle">{t(line.isOverview ? 'line.overview' : 'line.exact')}</Text>
        <Text variant="secondary">
          {line.isOverview ? t('form.line.overviewHint') : formatDistance(line.distanceKm)}
        </Text>
        {isReplaced && <Text variant="secondary">{t('form.line.replacedHint')}</Text>}
      </Column>
      <Button
        label={t(line.isOverview ? 'form.line.makeExact' : 'form.line.replace')}
        variant="secondary"
        size="small"
        onPress={onEdit}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  map: { height: 180 },
});
