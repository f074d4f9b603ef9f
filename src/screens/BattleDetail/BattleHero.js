import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { useBattleFormatters } from '../../components/battles/useBattleFormatters';
import { VersusBar } from '../../components/battles/VersusBar';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useProfile } from '../../data/useSession';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';

function Headline({ battle }) {
  const { t } = useTranslation('battles');
  const { formatDateTime, formatPoints } = useFormatters();
  const { formatTiming } = useBattleFormatters();

  const { outcome, status } = battle;
  const showsPrize = !outcome || outcome === 'won';
  const isVoid = Boolean(outcome) && status !== 'finished';
  const ending = status === 'active' && t('timing.ends', { time: formatDateTime(battle.endAt) });

  return (
    <Column gap="none">
      {!isVoid && (
        <Text variant="label" color="textSecondary" align="center">
          {t(`detail.headlines.${outcome ?? 'open'}`)}
        </Text>
      )}
      <Text
        variant="display"
        color={showsPrize ? 'points' : 'text'}
        align="center"
        style={!isVoid && styles.points}
      >
        {isVoid ? t(`outcomes.${outcome}`) : formatPoints(showsPrize ? battle.prize : battle.stake)}
      </Text>
      <Text variant="caption" align="center">
        {joinFacts([ending, formatTiming(battle)])}
      </Text>
    </Column>
  );
}

function Side({ battle, name, isOwn = false }) {
  const { t } = useTranslation('battles');
  const { formatDurationValue, formatLabel, formatValue } = useFormatters();

  const { metric, outcome } = battle;
  const value = isOwn ? battle.ownValue : battle.rivalValue;
  const align = isOwn ? 'left' : 'right';
  const formatTotal = () =>
    metric === 'time' ? formatDurationValue(value) : formatValue(metric, value);

  return (
    <Column accessible gap="sm" isFlexible style={styles.side}>
      <Row style={!isOwn && styles.mirrored}>
        <Avatar name={name} size={46} color={isOwn ? 'accentFill' : 'opponentFill'} />
        {outcome === (isOwn ? 'won' : 'lost') && <Icon icon={Crown} size={24} color="points" />}
      </Row>
      <Column gap="none">
        <Text variant="caption" align={align}>
          {formatLabel(isOwn ? t('you') : name, metric)}
        </Text>
        {value === null ? (
          <Text
            variant="statisticLarge"
            color="textSecondary"
            align={align}
            aria-label={t('detail.hiddenTotal')}
          >
            {t('detail.hiddenMark')}
          </Text>
        ) : (
          <Text variant="statisticLarge" align={align}>
            {formatTotal()}
          </Text>
        )}
      </Column>
    </Column>
  );
}

export function BattleHero({ battle }) {
  const { displayName } = useProfile();
  const { formatRivalName, formatStanding } = useBattleFormatters();

  return (
    <>
      <Headline battle={battle} />
      <Row gap="lg" align="stretch">
        <Side battle={battle} name={displayName} isOwn />
        <Side battle={battle} name={formatRivalName(battle)} />
      </Row>
      {battle.rivalValue === null ? <Divider /> : <VersusBar battle={battle} height={12} />}
      <Text variant="label" align="center" aria-live="polite">
        {formatStanding(battle)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  points: { fontSize: 46, lineHeight: 54 },
  side: { justifyContent: 'space-between' },
  mirrored: { flexDirection: 'row-reverse' },
});
