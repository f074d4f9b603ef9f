import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { RouteEditor } from '../../../components/routeEditor/RouteEditor';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextAction } from '../../../components/TextAction';
import { useIsOffline } from '../../../data/useIsOffline';
import { useProfile } from '../../../data/useSession';
import { RoutePicker } from './RoutePicker';
import { RouteVariantChips } from './RouteVariantChips';
import { StepHeader } from './StepHeader';
import { StoredRoute } from './StoredRoute';

const TAB_MODES = ['draw', 'upload', 'curated', 'saved'];
/** These modes share the tab of the first. */
const OWN_MODES = ['saved', 'activity'];
const LIST_MODES = ['curated', 'saved'];

export function RouteStep({ wizard, heading }) {
  const { t } = useTranslation('wizard');
  const { hasCuratedRoutes } = useProfile();
  const isOffline = useIsOffline();
  const [replacedRouteId, setReplacedRouteId] = useState(null);

  const { route, errors, values } = wizard;
  const { editor, isPlanningStops, setIsPlanningStops } = route;
  const { mode, setMode } = editor;
  const routeId = route.routeIds[mode];
  const storedRoute = route.routeQuery.currentData;
  const isOwnMode = OWN_MODES.includes(mode);
  const tabModes = TAB_MODES.filter(tabMode => hasCuratedRoutes || tabMode !== 'curated');
  const showsStoredRoute =
    isPlanningStops || (Boolean(routeId) && !editor.source && routeId !== replacedRouteId);
  const canPlanStops = !showsStoredRoute && Boolean(editor.preview.currentData) && !isOffline;
  const stopCount = values.stops.length;

  function pickRoute(pickedRouteId) {
    setReplacedRouteId(null);
    setIsPlanningStops(false);
    editor.setSource(null);
    route.setRouteId(pickedRouteId);
  }

  function renderContent() {
    if (showsStoredRoute) {
      return (
        <StoredRoute
          wizard={wizard}
          // A variant would replace the waypoints of a drawing, which the editor reverses itself.
          onPick={editor.source?.waypoints ? undefined : pickRoute}
          onReplace={() =>
            isPlanningStops ? setIsPlanningStops(false) : setReplacedRouteId(routeId)
          }
        />
      );
    }
    if (LIST_MODES.includes(mode)) {
      return (
        <RoutePicker
          mode={mode}
          selectedRouteId={storedRoute?.variant?.baseRouteId ?? routeId}
          onPick={pickRoute}
          onDraw={() => setMode('draw')}
        />
      );
    }
    const trackActions = storedRoute && (
      <RouteVariantChips route={storedRoute} onChange={pickRoute} />
    );
    return <RouteEditor editor={editor} trackActions={trackActions} />;
  }

  return (
    <>
      <StepHeader>
        <Row justify="space-between">
          {heading}
          {canPlanStops && (
            <TextAction
              label={t(stopCount > 0 ? 'ridePlan:stops.count' : 'ridePlan:stops.open', {
                count: stopCount,
              })}
              onPress={() => setIsPlanningStops(true)}
            />
          )}
        </Row>
        {(!showsStoredRoute || errors.hasRoute) && (
          <Field error={errors.hasRoute?.message}>
            <SegmentedControl
              options={tabModes.map(value => ({ value, label: t(`route.tabs.${value}`) }))}
              value={isOwnMode ? OWN_MODES[0] : mode}
              onChange={setMode}
            />
          </Field>
        )}
        {isOwnMode && !showsStoredRoute && !editor.source && (
          <Row>
            {OWN_MODES.map(ownMode => (
              <Chip
                key={ownMode}
                label={t(`route.own.${ownMode}`)}
                isSelected={ownMode === mode}
                onPress={() => setMode(ownMode)}
              />
            ))}
          </Row>
        )}
      </StepHeader>
      {renderContent()}
    </>
  );
}
