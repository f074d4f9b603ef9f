import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { isBattleVoid } from '../../components/battles/battleStatus';
import { useBattleFormatters } from '../../components/battles/useBattleFormatters';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';

function SideTotal({ label, metric, value, isOwn }) {
  const { t } = useTranslation('battles');
  const { formatDurationValue, formatLabel, formatValue } = useFormatters();

  const isHidden = value === null;
  const formatTotal = () =>
    metric === 'time' ? formatDurationValue(value) : formatValue(metric, value);

  // The unit has a Text of its own, so that truncating a long name does not remove it.
  return (
    <Column gap="none">
      <Row gap="none" justify={isOwn ? 'flex-start' : 'flex-end'}>
        <Text variant="caption" numberOfLines={1} style={styles.name}>
          {label}
        </Text>
        <Text variant="caption" style={styles.unit}>
          {formatLabel('', metric)}
        </Text>
      </Row>
      <Text
        variant="statisticLarge"
        color={isHidden ? 'textSecondary' : 'text'}
        align={isOwn ? 'left' : 'right'}
        aria-label={isHidden ? t('detail.hiddenTotal') : undefined}
      >
        {isHidden ? t('detail.hiddenMark') : formatTotal()}
      </Text>
    </Column>
  );
}

export function BattleSide({ battle, name, photoId, isOwn = false }) {
  const { t } = useTranslation('battles');
  const { formatRivalName } = useBattleFormatters();

  const label = isOwn ? t('you') : formatRivalName(battle);
  const value = isOwn ? battle.ownValue : battle.rivalValue;
  const isWinner = battle.outcome === (isOwn ? 'won' : 'lost');

  return (
    <Column accessible gap="sm" isFlexible>
      <Row style={!isOwn && styles.mirrored}>
        <Avatar
          name={name}
          photoId={photoId}
          size={46}
          color={isOwn ? 'accentFill' : 'opponentFill'}
        />
        {isWinner && <Icon icon={Crown} size={24} color="points" />}
      </Row>
      {isBattleVoid(battle) ? (
        <Text variant="cardTitle" align={isOwn ? 'left' : 'right'} numberOfLines={1}>
          {label}
        </Text>
      ) : (
        <SideTotal label={label} metric={battle.metric} value={value} isOwn={isOwn} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  mirrored: { flexDirection: 'row-reverse' },
  name: { flexShrink: 1 },
  unit: { flexShrink: 0 },
});
