import { useNavigation } from '@react-navigation/native';
import Medal from 'lucide-react-native/icons/medal';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBattleFormatters } from '../../components/battles/useBattleFormatters';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { HexagonBadge } from '../../components/HexagonBadge';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';

const BADGES = {
  challenge: { icon: Medal, tone: 'accent' },
  battle_hold: { icon: Swords, tone: 'neutral' },
  battle_release: { icon: Undo2, tone: 'neutral' },
  battle_win: { icon: Trophy, tone: 'points' },
};

function useEntryDescription({ reason, battle, challengeTitle, earnedPoints }) {
  const { t } = useTranslation('battles', { keyPrefix: `history.reasons.${reason}` });
  const { formatPoints } = useFormatters();
  const { formatRivalName } = useBattleFormatters();

  if (!battle) {
    return { title: challengeTitle, explanation: t('explanation') };
  }
  const isUnrankedWin = reason === 'battle_win' && earnedPoints === 0;
  return {
    title: t('title', { name: formatRivalName(battle) }),
    explanation: t(isUnrankedWin ? 'unranked' : 'explanation', {
      context: battle.outcome ?? 'open',
      earned: formatPoints(earnedPoints),
    }),
  };
}

export function PointsEntryRow({ entry }) {
  const navigation = useNavigation();
  const { formatDayAndMonth, formatNumber } = useFormatters();
  const { title, explanation } = useEntryDescription(entry);

  const { delta, refId } = entry;
  const amount = `${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`;

  const openSubject = () =>
    entry.battle
      ? navigation.navigate('BattleDetail', { battleId: refId })
      : navigation.navigate('ChallengeDetail', { challengeId: refId });

  return (
    <Card onPress={openSubject} style={styles.row}>
      <HexagonBadge size={40} {...BADGES[entry.reason]} />
      <Column gap="none" isFlexible>
        <Text weight="semiBold">{title}</Text>
        <Text variant="secondary">{explanation}</Text>
      </Column>
      <Column gap="none" align="flex-end">
        <Text
          variant="cardTitle"
          weight="extraBold"
          color={entry.earnedPoints > 0 ? 'success' : 'text'}
        >
          {amount}
        </Text>
        <Text variant="caption">{formatDayAndMonth(entry.at)}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
});
