import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/account/NavigationRow';
import { SettingRow } from '../../components/account/SettingRow';
import { UnitsRow } from '../../components/account/UnitsRow';
import { TravelRadiusSheet } from '../../components/rides/TravelRadiusSheet';
import { useRideFormatters } from '../../components/rides/useRideFormatters';
import { RowGroup } from '../../components/RowGroup';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useProfile } from '../../data/useSession';

// Each label is in its own language, so that it is readable whichever language is active.
const LANGUAGE_NAMES = { en: 'English', ja: '日本語' };
const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function PreferenceSettings() {
  const { t } = useTranslation('account');
  const profile = useProfile();
  const { formatTravelRadius } = useRideFormatters();

  return (
    <RowGroup title={t('settings.preferences')}>
      <SettingRow
        icon={Radar}
        title={t('rides:travelRadius.title')}
        value={formatTravelRadius(profile.travelRadiusKm)}
        renderSheet={sheetProps => <TravelRadiusSheet {...sheetProps} />}
      />
      <UnitsRow />
      <SettingRow
        icon={Languages}
        title={t('settings.language')}
        value={LANGUAGE_NAMES[profile.language]}
        renderSheet={(sheetProps, saveChanges) => (
          <OptionSheet
            {...sheetProps}
            options={LANGUAGE_OPTIONS}
            value={profile.language}
            onSelect={language => saveChanges({ language })}
          />
        )}
      />
      <NavigationRow
        screenName="NotificationSettings"
        icon={Bell}
        title={t('notifications:settings.title')}
      />
    </RowGroup>
  );
}
