import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { CATEGORY_ICONS } from '../../components/notifications/categoryIcons';
import { SwitchRow } from '../../components/SwitchRow';
import { api } from '../../data/api';
import { useIsOffline } from '../../data/useIsOffline';
import { useWrite } from '../../data/useWrite';

/** Shows the new position while it is being saved, and returns to `isEnabled` if that fails. */
export function CategorySwitch({ category, isEnabled }) {
  const { t } = useTranslation('notifications');
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const [updateSettings, { isLoading, originalArgs }] = useWrite(
    api.endpoints.updateNotificationSettings,
    {
      record: { [category]: isEnabled },
      onSuccess: (_settings, { body }) =>
        dispatch(
          api.util.updateQueryData('getNotificationSettings', undefined, settings => ({
            ...settings,
            ...body,
          })),
        ),
    },
  );

  return (
    <SwitchRow
      icon={CATEGORY_ICONS[category]}
      title={t(`categories.${category}.title`)}
      subtitle={t(`categories.${category}.description`)}
      value={isLoading ? originalArgs.body[category] : isEnabled}
      isDisabled={isOffline}
      onChange={value => updateSettings({ body: { [category]: value } })}
    />
  );
}
