import { useTranslation } from 'react-i18next';
import { RouteReview } from '../../../components/routeEditor/RouteReview';
import { isUnavailable } from '../../../components/states/isUnavailable';
import { api } from '../../../data/api';
import { useWrite } from '../../../data/useWrite';

/** The chosen route, from its `getRoute` query. Its owner may enter unknown climbing. */
export function StoredRoute({ query, onReplace }) {
  const { t } = useTranslation('wizard');
  const [updateRoute, { isLoading }] = useWrite(api.endpoints.updateRoute);

  const route = isUnavailable(query.error) ? undefined : query.currentData;

  function saveClimb(elevationGainM) {
    updateRoute({ id: route.id, body: { elevationGainM } });
  }

  return (
    <RouteReview
      title={route?.name ?? t('route.label')}
      line={route}
      query={query}
      isUpdating={isLoading}
      onClimbChange={route?.canEdit ? saveClimb : undefined}
      onReplace={onReplace}
    />
  );
}
