import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { useSlideInStyle } from '../useAnimation';
import { useBottomInset } from '../useBottomInset';

function SheetPanel({ title, footer, isScrollable = true, isFullHeight, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const slideInStyle = useSlideInStyle(160);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
      <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, isFullHeight && styles.flexible, { paddingBottom }, slideInStyle]}
      >
        <Row style={styles.header}>
          <Text variant="subheading" role="heading" style={styles.flexible}>
            {title}
          </Text>
          <IconButton icon={X} variant="control" label={t('actions.close')} onPress={onClose} />
        </Row>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A modal bottom sheet. Its content is mounted only while it is visible. */
export function Sheet({ isVisible, onClose, ...panelProps }) {
  if (!isVisible) {
    return null;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ThemeProvider>
        <SheetPanel onClose={onClose} {...panelProps} />
      </ThemeProvider>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  backdrop: { position: 'absolute', inset: 0, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    marginTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  flexible: { flex: 1 },
  header: { padding: spacing.gutter, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
}));
