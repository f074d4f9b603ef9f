import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../Row';
import { Text } from '../Text';
import { GRADIENT_CLASSES } from './profileGeometry';

export function GradientLegend() {
  const { t } = useTranslation('routes');
  const { colors } = useTheme();

  return (
    <Row aria-hidden justify="center" style={styles.legend}>
      {GRADIENT_CLASSES.map(({ name, color }) => (
        <Row key={name} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="tiny" weight="medium" color="textSecondary">
            {t(`profile.gradients.${name}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', rowGap: spacing.xs },
  swatch: { width: 9, height: 9, borderRadius: 2 },
});
