import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IconButton } from '../IconButton';
import { LocationSearchSheet } from '../locations/LocationSearchSheet';
import { LocateButton } from '../map/LocateButton';
import { Row } from '../Row';
import { RouteShapeMenu } from './RouteShapeMenu';

/** The buttons over the drawing map. `history` is the result of `useWaypointHistory`. */
export function DrawingTools({ waypoints, history, searchOrigin, onLocate }) {
  const { t } = useTranslation('routeEditor');
  const styles = useStyles();
  const [openSheetName, setOpenSheetName] = useState(null);

  return (
    <>
      <Row gap="none" style={[styles.tools, styles.cameraTools]}>
        <IconButton
          variant="plain"
          icon={Search}
          label={t('draw.search')}
          onPress={() => setOpenSheetName('search')}
        />
        <LocateButton
          variant="plain"
          label={t('draw.locate')}
          unavailableMessage={t('draw.locationUnavailable')}
          onLocate={onLocate}
        />
      </Row>
      <Row gap="none" style={[styles.tools, styles.editTools]}>
        <IconButton
          variant="plain"
          icon={Undo2}
          label={t('draw.undo')}
          isDisabled={!history.canUndo}
          onPress={history.undoEdit}
        />
        <IconButton
          variant="plain"
          icon={Repeat}
          label={t('draw.shape')}
          isDisabled={waypoints.length < 2}
          onPress={() => setOpenSheetName('shape')}
        />
      </Row>
      <LocationSearchSheet
        isVisible={openSheetName === 'search'}
        title={t('draw.search')}
        origin={searchOrigin}
        onSelect={onLocate}
        onClose={() => setOpenSheetName(null)}
      />
      <RouteShapeMenu
        isVisible={openSheetName === 'shape'}
        waypoints={waypoints}
        onEdit={history.editWaypoints}
        onClose={() => setOpenSheetName(null)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  tools: {
    position: 'absolute',
    top: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  cameraTools: { left: spacing.gutter },
  editTools: { right: spacing.gutter },
}));
