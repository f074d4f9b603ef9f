import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../OnlineButton';
import { isSourceComplete } from './useRoutePreview';

/** Shows the disabled reason as its label, because a second line would resize the map. */
export function RouteSubmitButton({ editor: { mode, source }, label, ...buttonProps }) {
  const { t } = useTranslation('routeEditor');

  return (
    <OnlineButton
      label={isSourceComplete(source) ? label : t(`incomplete.${mode}`)}
      {...buttonProps}
    />
  );
}
