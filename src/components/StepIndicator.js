import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Row } from './Row';

/** Decorative: the screen's header states the step in words. */
export function StepIndicator({ stepCount, completedCount }) {
  const styles = useStyles();

  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < completedCount && styles.completedStep]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  step: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.muted },
  completedStep: { backgroundColor: colors.accent },
}));
