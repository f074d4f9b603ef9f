import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Row } from '../Row';
import { Text } from '../Text';

const DOT_SIZE = 12;

/** The pill above a profile. `ratio`, from 0 to 1, moves it from the left edge to the right one. */
export function CursorLabel({ ratio, text }) {
  const styles = useStyles();

  return (
    <Row gap="none" style={styles.labelTrack}>
      <View style={{ flexGrow: ratio }} />
      <View style={styles.label}>
        <Text variant="caption" weight="bold" color="onInverse" allowFontScaling={false}>
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - ratio }} />
    </Row>
  );
}

/** A vertical rule of `height`, with a dot at `y`. */
export function CursorRule({ x, y, height }) {
  const styles = useStyles();

  return (
    <>
      <View style={[styles.rule, { left: x, height }]} />
      <View style={[styles.dot, { left: x, top: y }]} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  labelTrack: { marginLeft: spacing.xxl, marginRight: -spacing.md },
  label: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
  rule: { position: 'absolute', width: 1.5, marginLeft: -0.75, backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
