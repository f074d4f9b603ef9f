import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { RouteEditor } from '../../../components/routeEditor/RouteEditor';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useProfile } from '../../../data/useSession';
import { RoutePicker } from './RoutePicker';
import { RouteVariantChips } from './RouteVariantChips';
import { StepHeader } from './StepHeader';
import { StoredRoute } from './StoredRoute';

const TAB_MODES = ['draw', 'upload', 'curated', 'saved'];
/** These modes share the tab of the first. */
const OWN_MODES = ['saved', 'activity'];
const LIST_MODES = ['curated', 'saved'];

export function RouteStep({ wizard: { route, errors }, heading }) {
  const { t } = useTranslation('wizard');
  const { hasCuratedRoutes } = useProfile();
  const [replacedRouteId, setReplacedRouteId] = useState(null);

  const { editor } = route;
  const { mode, setMode } = editor;
  const routeId = route.routeIds[mode];
  const storedRoute = route.routeQuery.currentData;
  const isOwnMode = OWN_MODES.includes(mode);
  const tabModes = TAB_MODES.filter(tabMode => hasCuratedRoutes || tabMode !== 'curated');
  const showsStoredRoute = Boolean(routeId) && !editor.source && routeId !== replacedRouteId;

  function pickRoute(pickedRouteId) {
    setReplacedRouteId(null);
    editor.setSource(null);
    route.setRouteId(pickedRouteId);
  }

  function renderContent() {
    if (showsStoredRoute) {
      return (
        <StoredRoute
          query={route.routeQuery}
          onPick={pickRoute}
          onReplace={() => setReplacedRouteId(routeId)}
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
        {heading}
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
