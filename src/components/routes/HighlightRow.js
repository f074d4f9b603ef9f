import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

const NUMBER_SIZE = 28;

export function HighlightRow({ highlight, index }) {
  const styles = useStyles();
  const { formatDistance } = useFormatters();

  const number = (
    <View style={styles.number}>
      <Text variant="label" color="onInverse">
        {index + 1}
      </Text>
    </View>
  );
  return (
    <ListRow
      leading={number}
      title={highlight.name}
      subtitle={highlight.description}
      value={formatDistance(highlight.distanceKm, 0)}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  number: {
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
}));
