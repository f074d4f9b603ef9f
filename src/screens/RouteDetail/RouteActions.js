import Download from 'lucide-react-native/icons/download';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { decodeCoordinates } from '../../components/map/mapGeometry';
import { Row } from '../../components/Row';
import { useDirections } from '../../components/useDirections';
import { api } from '../../data/api';
import { useFileExport } from '../../data/useFileExport';

export function RouteActions({ route }) {
  const { t } = useTranslation('routes');
  const openDirections = useDirections();
  const { exportFile, isExporting } = useFileExport(api.endpoints.exportRouteGpx);

  return (
    <Row gap="md" isWrapping>
      <Button
        label={t('detail.toStart')}
        icon={Navigation}
        variant="secondary"
        style={styles.button}
        onPress={() => openDirections(decodeCoordinates(route.polyline)[0])}
      />
      <Button
        label={t('detail.exportGpx')}
        icon={Download}
        variant="secondary"
        isBusy={isExporting}
        style={styles.button}
        onPress={() => exportFile({ id: route.id })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
