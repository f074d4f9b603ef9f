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
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { useRankedRider } from './useRankedRider';

const STEP_HEIGHTS = { 1: 52, 2: 40, 3: 30 };
/** Indexes into `rows`, from left to right. */
const DISPLAY_ORDER = [1, 0, 2];
export const PODIUM_SIZE = DISPLAY_ORDER.length;
export const PODIUM_HEIGHT = 184;

function PodiumStep({ row }) {
  const styles = useStyles();
  const { texts, buttonProps } = useRankedRider(row);
  const isCompactWidth = useIsCompactWidth();

  const isFirst = row.rank === 1;
  // A blocked rider is omitted without changing any rank, so a lower rank can reach the podium.
  const minHeight = STEP_HEIGHTS[Math.min(row.rank, PODIUM_SIZE)];

  return (
    <Touchable style={styles.column} {...buttonProps}>
      {isFirst && <Icon icon={Crown} size={18} color="points" />}
      <Avatar
        name={row.displayName}
        userId={row.userId}
        photoId={row.photoId}
        size={isCompactWidth ? 40 : 48}
      />
      <Column gap="none" style={styles.texts}>
        <Text
          variant={isCompactWidth ? 'caption' : 'label'}
          weight="bold"
          color="text"
          align="center"
          numberOfLines={1}
        >
          {texts.name}
        </Text>
        <Text variant="caption" weight="bold" color="points" align="center">
          {texts.points}
        </Text>
      </Column>
      <View style={[styles.step, isFirst && styles.firstStep, { minHeight }]}>
        <Text variant="subheading" color={isFirst ? 'onPoints' : 'text'} align="center">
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
      <Row align="flex-end" justify="center" style={styles.steps}>
        {DISPLAY_ORDER.map(index => rows[index] && <PodiumStep key={index} row={rows[index]} />)}
      </Row>
    </HeroCard>
  );
}

export function PodiumSkeleton() {
  return (
    <Column>
      <Skeleton height={PODIUM_HEIGHT} radius={radii.hero} />
      <RowSkeleton isSeparated />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  // Aligns the podium steps with the card's bottom edge.
  steps: { marginTop: -spacing.xs, marginBottom: -spacing.xl, marginHorizontal: spacing.xs },
  column: { flex: 1, maxWidth: '42%', alignItems: 'center', gap: spacing.xs },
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
