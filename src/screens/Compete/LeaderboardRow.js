import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useRankedRider } from './useRankedRider';

export function LeaderboardRow({ row }) {
  const styles = useStyles();
  const { isOwn, texts, buttonProps } = useRankedRider(row);

  return (
    <Card style={[styles.row, isOwn && styles.ownRow]} {...buttonProps}>
      <Text
        weight="extraBold"
        color={isOwn ? 'accent' : 'textSecondary'}
        align="center"
        style={styles.rank}
      >
        {texts.rank}
      </Text>
      <Avatar name={row.displayName} userId={row.userId} photoId={row.photoId} size={32} />
      <Text
        weight="semiBold"
        color={isOwn ? 'accent' : 'text'}
        numberOfLines={2}
        style={styles.name}
      >
        {texts.name}
      </Text>
      <Text weight="extraBold">{texts.points}</Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
  ownRow: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  rank: { minWidth: 24 },
  name: { flex: 1, minWidth: 0 },
}));
