import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { encodeCoordinates } from '../../components/map/mapGeometry';
import { RouteEditor } from '../../components/routeEditor/RouteEditor';
import { RouteModeTabs } from '../../components/routeEditor/RouteModeTabs';
import { RouteSubmitButton } from '../../components/routeEditor/RouteSubmitButton';
import { useRouteEditor } from '../../components/routeEditor/useRouteEditor';
import { StackScreen } from '../../components/screen/StackScreen';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { Text } from '../../components/Text';
import { createReturnAction } from './createReturnAction';

/** The line as the server will store it: an overview only joins its waypoints. */
function buildLinePreview(
  { waypoints = [] },
  { polyline, distanceKm, elevationProfile, straightRanges },
) {
  if (waypoints.length > 0 && straightRanges.length > 0) {
    return { polyline: encodeCoordinates(waypoints), waypoints, isOverview: true };
  }
  return { polyline, distanceKm, elevationProfile, waypoints, isOverview: false };
}

/** Opens with `waypoints` snapped to roads, for the curator to review or replace. */
export function LineEditor({ waypoints }) {
  const { t } = useTranslation('routes');
  const [initialSources] = useState({ draw: { waypoints } });
  const editor = useRouteEditor({ initialSources });
  const { discardSheet, leaveScreen } = useDiscardConfirmation(editor.sources !== initialSources);

  const {
    source,
    preview: { currentData: routeLine },
  } = editor;
  const preview = routeLine && buildLinePreview(source, routeLine);

  const footer = (
    <>
      {preview?.isOverview && (
        <Text variant="secondary" color="warning" align="center">
          {t('form.line.staysOverview')}
        </Text>
      )}
      <RouteSubmitButton
        editor={editor}
        label={t('form.line.use')}
        isDisabled={!preview}
        onPress={() => leaveScreen(createReturnAction({ source, preview }))}
      />
    </>
  );
  return (
    <StackScreen
      title={t('form.line.title')}
      toolbar={<RouteModeTabs editor={editor} />}
      footer={footer}
      isScrollable={false}
    >
      <RouteEditor editor={editor} canCorrectClimb={false} />
      {discardSheet}
    </StackScreen>
  );
}
