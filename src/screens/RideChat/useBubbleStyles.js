import { createThemedStyles } from '../../theme/createThemedStyles';

const TAIL_RADIUS = 6;

export const useBubbleStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  bubble: {
    maxWidth: '86%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  incoming: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  incomingTail: { borderTopLeftRadius: TAIL_RADIUS },
  own: { backgroundColor: colors.accentFill },
  ownTail: { borderBottomRightRadius: TAIL_RADIUS },
  failed: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.dangerSubtle },
}));
