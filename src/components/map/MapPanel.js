import { ScrollView } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** The height by which the panel overlaps the map, and so the map's `attributionInset`. */
export const MAP_PANEL_OVERLAP = 24;

/** The minimum map height above the panel. A taller panel scrolls. */
export const MIN_MAP_HEIGHT = 150;

/** The rounded panel between a screen-filling map and the screen's footer. */
export function MapPanel({ children }) {
  const styles = useStyles();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  panel: {
    flexGrow: 0,
    marginTop: -MAP_PANEL_OVERLAP,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: MAP_PANEL_OVERLAP,
    borderTopRightRadius: MAP_PANEL_OVERLAP,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.gutter, paddingBottom: spacing.md },
}));
