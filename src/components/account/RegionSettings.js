import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useListAreasQuery, useListCountriesQuery } from '../../data/api';
import { useProfile } from '../../data/useSession';
import { Button } from '../Button';
import { LocationSearchSheet } from '../locations/LocationSearchSheet';
import { RowGroup } from '../RowGroup';
import { RegionSheet } from './RegionSheet';
import { SettingRow } from './SettingRow';

const COUNTRY_ALIASES = { GB: 'UK Britain 英国', US: 'USA America 米国' };

function CountryRow() {
  const { t } = useTranslation('account');
  const profile = useProfile();
  const countriesQuery = useListCountriesQuery();

  function listOptions(countries) {
    return countries.map(({ countryCode, name }) => ({
      value: countryCode,
      label: name,
      keywords: [countryCode, COUNTRY_ALIASES[countryCode]],
    }));
  }

  return (
    <SettingRow
      icon={Globe}
      title={t('region.country')}
      value={profile.countryName}
      renderSheet={(sheetProps, saveChanges) => (
        <RegionSheet
          {...sheetProps}
          query={countriesQuery}
          listOptions={listOptions}
          value={profile.countryCode}
          onSelect={countryCode => saveChanges({ countryCode })}
        />
      )}
    />
  );
}

function AreaRow() {
  const { t } = useTranslation('account');
  const profile = useProfile();
  const areasQuery = useListAreasQuery({ countryCode: profile.countryCode });

  function listOptions(areas) {
    const options = areas.map(({ area, name }) => ({ value: area, label: name, keywords: area }));
    // Prefectures arrive in north-to-south order, which only Japanese readers expect.
    if (profile.language !== 'ja') {
      options.sort((first, second) => first.label.localeCompare(second.label));
    }
    return [{ value: null, label: t('region.notSet') }, ...options];
  }

  return (
    <SettingRow
      icon={MapIcon}
      title={t('region.area', { context: profile.countryCode })}
      value={profile.areaName ?? t('region.notSet')}
      renderSheet={(sheetProps, saveChanges) => (
        <RegionSheet
          {...sheetProps}
          query={areasQuery}
          listOptions={listOptions}
          value={profile.area}
          onSelect={area => saveChanges({ area })}
        />
      )}
    />
  );
}

function HomeTownSheet({ saveChanges, ...sheetProps }) {
  const { t } = useTranslation('account');
  const { countryCode, homeTown, area, homeCentre } = useProfile();

  function removeHomeTown() {
    sheetProps.onClose();
    saveChanges({ homeTown: null });
  }

  return (
    <LocationSearchSheet
      {...sheetProps}
      kind="town"
      countryCode={countryCode}
      origin={area ? homeCentre : undefined}
      footer={
        homeTown && (
          <Button variant="secondary" label={t('region.removeHomeTown')} onPress={removeHomeTown} />
        )
      }
      onSelect={({ label, lat, lon }) => saveChanges({ homeTown: { name: label, lat, lon } })}
    />
  );
}

export function RegionSettings() {
  const { t } = useTranslation('account');
  const { homeTown } = useProfile();

  return (
    <RowGroup title={t('region.title')} footnote={t('region.footnote')}>
      <CountryRow />
      <AreaRow />
      <SettingRow
        icon={MapPin}
        title={t('region.homeTown')}
        value={homeTown?.name ?? t('region.optional')}
        renderSheet={(sheetProps, saveChanges) => (
          <HomeTownSheet {...sheetProps} saveChanges={saveChanges} />
        )}
      />
    </RowGroup>
  );
}
