import Crown from 'lucide-react-native/icons/crown';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Column';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { Skeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/dimensions';
import { useRankedRider } from './useRankedRider';

const STEP_HEIGHTS = { 1: 78, 2: 58, 3: 44 };
/** Indexes into `rows`, from left to right. */
const DISPLAY_ORDER = [1, 0, 2];
export const PODIUM_SIZE = DISPLAY_ORDER.length;

function PodiumStep({ row }) {
  const styles = useStyles();
  const { texts, buttonProps } = useRankedRider(row);
  const isFirst = row.rank === 1;

  return (
    <Touchable style={styles.column} {...buttonProps}>
      {isFirst && <Icon icon={Crown} size={20} color="points" />}
      <Avatar name={row.displayName} userId={row.userId} size={isFirst ? 58 : 48} />
      <Column gap="none" style={styles.texts}>
        <Text variant="label" weight="bold" align="center" numberOfLines={2}>
          {texts.name}
        </Text>
        <Text variant="caption" weight="bold" color="points" align="center">
          {texts.points}
        </Text>
      </Column>
      <View
        style={[styles.step, isFirst && styles.firstStep, { minHeight: STEP_HEIGHTS[row.rank] }]}
      >
        <Text variant="heading" color={isFirst ? 'onPoints' : 'text'} align="center">
          {texts.rank}
        </Text>
      </View>
    </Touchable>
  );
}

export function Podium({ rows }) {
  const styles = useStyles();

  return (
    <HeroCard>
      <Row align="flex-end" style={styles.steps}>
        {DISPLAY_ORDER.map(index =>
          rows[index] ? (
            <PodiumStep key={index} row={rows[index]} />
          ) : (
            <View key={index} style={styles.column} />
          ),
        )}
      </Row>
    </HeroCard>
  );
}

export function PodiumSkeleton() {
  return (
    <Column>
      <Skeleton height={228} radius={radii.hero} />
      <RowSkeleton />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  // The steps stand on the card's bottom edge.
  steps: { marginBottom: -spacing.xl, marginHorizontal: spacing.sm },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  texts: { alignSelf: 'stretch', marginBottom: spacing.xs },
  step: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    borderTopLeftRadius: radii.thumbnail,
    borderTopRightRadius: radii.thumbnail,
    backgroundColor: colors.control,
  },
  firstStep: { backgroundColor: colors.points },
}));
