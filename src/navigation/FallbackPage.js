import { ActivityIndicator, View } from 'react-native';
import { ErrorState } from '../components/states/ErrorState';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/useTheme';

/** Fills the window while no navigator can be shown: `error` with Retry, or else a spinner. */
export function FallbackPage({ error, onRetry }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.page}>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <ActivityIndicator size="large" color={colors.accent} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.background,
  },
}));
