import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

/** Renders nothing for a line that follows roads throughout. */
export function RouteLineNotice({ route }) {
  const { t } = useTranslation('routes');

  return (
    <>
      {route.isOverview && <Notice message={t('line.overviewHint')} />}
      {route.hasStraightLines && <Notice message={t('line.straightHint')} tone="warning" />}
    </>
  );
}
