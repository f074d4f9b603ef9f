import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { StatusPill } from '../StatusPill';
import { useIsKeyboardVisible } from '../useIsKeyboardVisible';
import { MAP_PANEL_OVERLAP, MIN_MAP_HEIGHT } from './MapPanel';
import { MapView } from './MapView';

/**
 * A MapView that fills the space above a MapPanel, with `children` laid over it. It stays mounted
 * when tiles fail, because its lines and markers can still be edited.
 */
export function EditableMap({ children, ...mapProps }) {
  const { t } = useTranslation('locations');
  const isKeyboardVisible = useIsKeyboardVisible();
  const [hasLoadError, setHasLoadError] = useState(false);

  // Above the keyboard, a field in the panel may need all the space.
  const minHeight = isKeyboardVisible ? MAP_PANEL_OVERLAP : MIN_MAP_HEIGHT;

  return (
    <View style={[styles.frame, { minHeight }]}>
      <MapView
        attributionInset={MAP_PANEL_OVERLAP}
        onLoadError={() => setHasLoadError(true)}
        style={StyleSheet.absoluteFill}
        {...mapProps}
      />
      {hasLoadError && <StatusPill tone="warning" label={t('mapFailed')} style={styles.notice} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  notice: { position: 'absolute', alignSelf: 'center', bottom: MAP_PANEL_OVERLAP + spacing.xxxl },
});
