import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../data/api';
import { useIsOffline } from '../../data/useIsOffline';
import { useWriteWithToast } from '../../data/useWriteWithToast';
import { SwitchRow } from '../SwitchRow';
import { CATEGORY_ICONS } from './categoryIcons';

/**
 * Shows the new position while it is being saved, and returns to `isEnabled` if that fails.
 * `queryName` is the read whose response holds `isEnabled`, in its field `category`.
 */
export function NotificationSwitch({ queryName, category, isEnabled, subtitle }) {
  const { t } = useTranslation('notifications');
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const [updateSettings, { isLoading, originalArgs }] = useWriteWithToast(
    api.endpoints.updateNotificationSettings,
    {
      record: { [category]: isEnabled },
      onSuccess: (_settings, { body }) =>
        dispatch(
          api.util.updateQueryData(queryName, undefined, response => ({ ...response, ...body })),
        ),
    },
  );

  return (
    <SwitchRow
      icon={CATEGORY_ICONS[category]}
      title={t(`categories.${category}.title`)}
      subtitle={subtitle ?? t(`categories.${category}.description`)}
      value={isLoading ? originalArgs.body[category] : isEnabled}
      isDisabled={isOffline}
      onChange={value => updateSettings({ body: { [category]: value } })}
    />
  );
}
