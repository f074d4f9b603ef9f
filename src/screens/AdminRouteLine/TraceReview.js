import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RouteReview } from '../../components/routeEditor/RouteReview';
import { OsmCredit } from '../../components/routes/RouteLineNotice';
import { StackScreen } from '../../components/screen/StackScreen';
import { api } from '../../data/api';
import { usePostResult } from '../../data/usePostResult';

/** The server's trace of a stored overview. `distanceKm` replaces its stored published distance. */
export function TraceReview({ routeId, distanceKm, onAccept, onEdit }) {
  const { t } = useTranslation('routes');
  const body = useMemo(() => ({ distanceKm }), [distanceKm]);
  const query = usePostResult(api.endpoints.previewCuratedRouteTrace, body, routeId);

  const line = query.currentData;

  const footer = query.error ? (
    <Button label={t('form.line.editInstead')} onPress={onEdit} />
  ) : (
    <Button label={t('form.line.use')} isBusy={!line} onPress={() => onAccept({ preview: line })} />
  );
  return (
    <StackScreen title={t('form.line.title')} footer={footer} isScrollable={false}>
      <RouteReview title={t('form.line.trace')} line={line} query={query} onReplace={onEdit}>
        {line && <OsmCredit route={line} />}
      </RouteReview>
    </StackScreen>
  );
}
