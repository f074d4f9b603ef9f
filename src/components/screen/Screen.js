import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/dimensions';
import { ImportBanner } from '../activities/ImportBanner';
import { OfflineBanner } from './OfflineBanner';
import { ScreenFrame } from './ScreenFrame';
import { ScreenScrollView } from './ScreenScrollView';

/**
 * `header`, `toolbar`, `overlay` and `footer` stay fixed. Content that scrolls or pans by itself,
 * such as a list or a map, sets `isScrollable` to false and gets the remaining space unpadded.
 */
export function Screen({
  header,
  toolbar,
  footer,
  overlay,
  hasTabBar,
  hasImportBanner = true,
  isScrollable = true,
  updatedAt,
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();

  return (
    <ScreenFrame footer={footer} hasTabBar={hasTabBar}>
      <View style={{ paddingTop: insets.top }}>{header}</View>
      <OfflineBanner updatedAt={updatedAt} style={styles.fixedRow} />
      {hasImportBanner && <ImportBanner showsResult={hasTabBar} style={styles.fixedRow} />}
      {toolbar && <View style={[styles.fixedRow, styles.toolbar]}>{toolbar}</View>}
      {isScrollable ? (
        <ScreenScrollView onRefresh={onRefresh}>{children}</ScreenScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {overlay}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fixedRow: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  toolbar: { gap: spacing.md },
  content: { flex: 1 },
});
