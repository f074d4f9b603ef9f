import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/sheets/OptionSheet';

const SCOPE_ICONS = { ride: Calendar, series: Repeat };

/** Asks which weekly rides an edit changes. `onSelect` receives the API's RideScope. */
export function EditScopeSheet(sheetProps) {
  const { t } = useTranslation('weekly');

  const options = Object.entries(SCOPE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`scope.${value}`),
    description: t(`edit.${value}`),
  }));

  return <OptionSheet title={t('edit.title')} options={options} {...sheetProps} />;
}
