import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { useOfflineReason } from '../states/useOfflineReason';
import { isSourceComplete } from './useRoutePreview';

/** Shows the disabled reason as its label, because a second line would resize the map. */
export function RouteSubmitButton({ editor: { mode, source }, label, ...buttonProps }) {
  const { t } = useTranslation('routeEditor');
  const offlineReason = useOfflineReason();

  return (
    <Button
      label={isSourceComplete(source) ? label : t(`incomplete.${mode}`)}
      disabledReason={offlineReason}
      {...buttonProps}
    />
  );
}
