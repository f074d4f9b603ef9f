import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { useProfile } from '../../data/useSession';
import { OptionSheet } from '../sheets/OptionSheet';
import { SettingRow } from './SettingRow';

export function UnitsRow() {
  const { t } = useTranslation('account');
  const profile = useProfile();

  const options = FIELD_LIMITS.updateProfile.units.enum.map(value => ({
    value,
    label: t(`units.${value}.title`),
    description: t(`units.${value}.description`),
  }));

  return (
    <SettingRow
      icon={Ruler}
      title={t('units.title')}
      value={t(`units.${profile.units}.title`)}
      renderSheet={(sheetProps, saveChanges) => (
        <OptionSheet
          {...sheetProps}
          options={options}
          value={profile.units}
          onSelect={units => saveChanges({ units })}
        />
      )}
    />
  );
}
