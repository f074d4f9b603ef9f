import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { HeroScope } from '../../theme/ThemeProvider';
import { OfflineBanner } from './OfflineBanner';
import { OverscrollBackground } from './OverscrollBackground';
import { ScreenFrame } from './ScreenFrame';
import { ScreenScrollView } from './ScreenScrollView';
import { StackHeader } from './StackHeader';

/** A fixed dark header that continues into `hero`, which scrolls with the content. */
export function HeroDetailScreen({ title, hero, actions, footer, updatedAt, onRefresh, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ScreenFrame footer={footer} hasDarkTop>
      <OverscrollBackground />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <HeroScope>
          <StackHeader title={title} actions={actions} />
        </HeroScope>
      </View>
      <ScreenScrollView onRefresh={onRefresh} contentStyle={styles.content}>
        <View style={styles.hero}>
          <HeroScope>{hero}</HeroScope>
        </View>
        <OfflineBanner updatedAt={updatedAt} />
        {children}
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  header: { backgroundColor: colors.heroSurface },
  content: { paddingTop: 0, backgroundColor: colors.background },
  hero: {
    gap: spacing.md,
    marginHorizontal: -spacing.gutter,
    marginBottom: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xxl,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.heroSurface,
  },
}));
