import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { StatusPill } from '../StatusPill';
import { MAP_PANEL_OVERLAP } from './MapPanel';
import { MapView } from './MapView';

/**
 * A MapView that fills the space above a MapPanel, with `children` laid over it. It stays mounted
 * when tiles fail, because its lines and markers can still be edited.
 */
export function EditableMap({ children, ...mapProps }) {
  const { t } = useTranslation('locations');
  const [hasLoadError, setHasLoadError] = useState(false);

  return (
    <View style={styles.frame}>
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
  frame: { flex: 1, minHeight: MAP_PANEL_OVERLAP, overflow: 'hidden' },
  notice: { position: 'absolute', alignSelf: 'center', bottom: MAP_PANEL_OVERLAP + spacing.xxxl },
});
