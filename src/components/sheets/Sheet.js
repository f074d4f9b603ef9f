import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/dimensions';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { useFocusedInputReveal } from '../screen/useFocusedInputReveal';
import { Text } from '../Text';
import { useBottomInset } from '../useBottomInset';
import { useSheetAnimation } from './useSheetAnimation';

function SheetScrollView({ children }) {
  const styles = useStyles();
  const ref = useRef(null);
  useFocusedInputReveal(ref);

  return (
    <ScrollView
      ref={ref}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

function SheetModal({ title, footer, isScrollable = true, isFullHeight, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const navigation = useContext(NavigationContext);
  const { dismissSheet, dragHandlers, panelStyle, scrimStyle } = useSheetAnimation(onClose);

  // KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  // A link or a notification can open another screen, which the modal would cover.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  // An Android modal is a separate window, which the app's gesture root does not cover.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={dismissSheet}>
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={spacing.md - paddingBottom}
          style={[styles.container, { paddingTop: insets.top }]}
        >
          <Animated.View style={[styles.scrim, scrimStyle]}>
            <Pressable aria-hidden onPress={dismissSheet} style={styles.backdrop} />
          </Animated.View>
          <Animated.View
            onAccessibilityEscape={dismissSheet}
            style={[styles.panel, isFullHeight && styles.fullHeight, { paddingBottom }, panelStyle]}
          >
            <View style={styles.handle} />
            <Row style={styles.header} {...dragHandlers}>
              <Text variant="subheading" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon={X}
                variant="control"
                label={t('actions.close')}
                onPress={dismissSheet}
              />
            </Row>
            {isScrollable ? <SheetScrollView>{children}</SheetScrollView> : children}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * A modal bottom sheet. Its content is mounted only while it is visible. It slides out when the
 * rider dismisses it, and disappears at once when `isVisible` becomes false.
 *
 * iOS presents one modal at a time: change a sheet's props instead of replacing it with another.
 */
export function Sheet({ isVisible, ...modalProps }) {
  if (!isVisible) {
    return null;
  }
  return (
    <ThemeProvider>
      <SheetModal {...modalProps} />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  backdrop: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    marginTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  handle: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  header: { padding: spacing.gutter, paddingBottom: spacing.sm, userSelect: 'none' },
  // The padding keeps a title of several lines clear of the handle.
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
}));
