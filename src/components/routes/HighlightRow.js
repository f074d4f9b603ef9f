import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

const NUMBER_SIZE = 28;

export function HighlightRow({ highlight, index }) {
  const styles = useStyles();
  const { formatDistance } = useFormatters();

  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <View style={styles.number}>
        <Text variant="label" color="onPoints">
          {index + 1}
        </Text>
      </View>
      <Column gap="none" isFlexible>
        <Row align="baseline">
          <Text weight="semiBold" isFlexible>
            {highlight.name}
          </Text>
          <Text variant="caption">{formatDistance(highlight.distanceKm, 0)}</Text>
        </Row>
        {Boolean(highlight.description) && <Text variant="secondary">{highlight.description}</Text>}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  number: {
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.points,
  },
}));
