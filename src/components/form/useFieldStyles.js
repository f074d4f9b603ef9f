import { createThemedStyles } from '../../theme/createThemedStyles';

/** The box that text inputs and pickers share. */
export const useFieldStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: sizes.button / 2,
    borderColor: colors.muted,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
