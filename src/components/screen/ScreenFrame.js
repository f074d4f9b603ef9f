import { KeyboardAvoidingView, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { useBottomInset } from '../useBottomInset';
import { ContentAgeProvider } from './ContentAgeProvider';
import { BottomClearanceContext } from './useBottomClearance';
import { useStatusBarStyle } from './useStatusBarStyle';

/**
 * What every screen layout shares: background, status bar, keyboard avoidance and sticky footer.
 * It leaves the top inset to its children.
 */
export function ScreenFrame({ footer, hasDarkTop = false, hasTabBar = false, children }) {
  const styles = useStyles();
  const { isDark, sizes, spacing } = useTheme();
  const bottomInset = useBottomInset() + (hasTabBar ? sizes.tabBar : 0);
  useStatusBarStyle(isDark || hasDarkTop ? 'light' : 'dark');

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms use padding.
  // The offset subtracts the bottom inset, which the keyboard covers.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? spacing.md - bottomInset : 0}
      style={styles.screen}
    >
      <BottomClearanceContext value={spacing.lg + (footer ? 0 : bottomInset)}>
        <View style={styles.content}>
          <ContentAgeProvider>{children}</ContentAgeProvider>
        </View>
      </BottomClearanceContext>
      {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, isHero }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: isHero ? 0 : 1,
    borderTopColor: colors.border,
    backgroundColor: isHero ? colors.background : colors.surface,
  },
}));
