import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { METRIC_ICONS } from './metricIcons';
import { useBattleFormatters } from './useBattleFormatters';
import { VersusBar } from './VersusBar';

function BattlePill({ battle: { outcome, prize } }) {
  const { t } = useTranslation('battles');
  const { formatPoints } = useFormatters();

  if (!outcome) {
    return <StatusPill tone="warning" label={formatPoints(prize)} />;
  }
  const emphasis = outcome === 'won' && { tone: 'success', icon: Trophy };
  return <StatusPill label={t(`outcomes.${outcome}`)} {...emphasis} />;
}

export function BattleCard({ battle }) {
  const { t } = useTranslation('battles');
  const navigation = useNavigation();
  const { formatRivalName, formatStanding, formatTiming } = useBattleFormatters();
  const isCompactWidth = useIsCompactWidth();

  return (
    <Card onPress={() => navigation.navigate('BattleDetail', { battleId: battle.id })}>
      <Row gap="md">
        <Avatar
          name={battle.rivalName}
          userId={battle.rivalId}
          photoId={battle.rivalPhotoId}
          size={46}
        />
        <Column gap="none" isFlexible>
          <Text variant="cardTitle" numberOfLines={2}>
            {formatRivalName(battle)}
          </Text>
          <Row gap="xs">
            <Icon icon={METRIC_ICONS[battle.metric]} size={14} color="textSecondary" />
            <Text variant="secondary" style={styles.shrinking}>
              {t(`${isCompactWidth ? 'metrics' : 'titles'}.${battle.metric}`)}
            </Text>
          </Row>
        </Column>
        <BattlePill battle={battle} />
      </Row>
      {battle.rivalValue === null ? <Divider /> : <VersusBar battle={battle} />}
      <Row justify="space-between" style={styles.footer}>
        <Text variant="label" weight="bold" color={battle.canDecline ? 'accent' : 'text'}>
          {formatStanding(battle)}
        </Text>
        <Text variant="caption">{formatTiming(battle)}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  footer: { flexWrap: 'wrap', rowGap: 0 },
});
