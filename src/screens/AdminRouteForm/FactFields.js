import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Field } from '../../components/form/Field';
import { FormNumberField } from '../../components/form/FormNumberField';
import { FormSelectField } from '../../components/form/FormSelectField';
import { useRouteOptions } from '../../components/routes/useRouteOptions';
import { SectionHeader } from '../../components/SectionHeader';
import { SearchableOptionSheet } from '../../components/sheets/SearchableOptionSheet';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { useListAreasQuery } from '../../data/api';
import { useFormatters } from '../../i18n/useFormatters';
import { CoverField } from './CoverField';
import { isClimbingMeasured } from './routeForm';

const PREFECTURE_QUERY = { countryCode: 'JP' };
const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Chips that each add their value to, or remove it from, the array in `field`. */
function ToggleChips({ label, options, field, children }) {
  function toggleValue(value) {
    const otherValues = field.value.filter(other => other !== value);
    field.onChange(field.value.includes(value) ? otherValues : [...otherValues, value]);
  }

  return (
    <Field label={label}>
      <ChipRow isWrapping>
        {options.map(({ value, label: optionLabel }) => (
          <Chip
            key={value}
            label={optionLabel}
            isSelected={field.value.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
        {children}
      </ChipRow>
    </Field>
  );
}

function PrefectureField({ control }) {
  const { t } = useTranslation('routes');
  const { field } = useController({ control, name: 'areas' });
  const { data, error, refetch } = useListAreasQuery(PREFECTURE_QUERY);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const options = data?.items.map(({ area, name }) => ({ value: area, label: name })) ?? [];
  const isSelected = option => field.value.includes(option.value);

  return (
    <>
      <ToggleChips label={t('form.prefectures')} options={options.filter(isSelected)} field={field}>
        <Chip icon={Plus} label={t('form.addPrefecture')} onPress={() => setIsSheetVisible(true)} />
      </ToggleChips>
      <ErrorNotice error={error} onRetry={refetch} />
      <SearchableOptionSheet
        isVisible={isSheetVisible}
        title={t('form.addPrefecture')}
        options={options.filter(option => !isSelected(option))}
        onSelect={area => field.onChange([...field.value, area])}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function FactFields({ control, line }) {
  const { t } = useTranslation('routes');
  const { formatShortMonthName } = useFormatters();
  const { difficultyOptions, tagOptions } = useRouteOptions();
  const { field: tagsField } = useController({ control, name: 'tags' });
  const { field: monthsField } = useController({ control, name: 'bestMonths' });

  const monthOptions = MONTHS.map(month => ({ value: month, label: formatShortMonthName(month) }));

  return (
    <>
      <SectionHeader title={t('form.facts')} />
      <FormSelectField
        control={control}
        name="difficulty"
        label={t('difficulty')}
        options={difficultyOptions}
      />
      {line.isOverview && (
        <FormNumberField
          control={control}
          name="distanceKm"
          label={t('form.publishedDistance')}
          quantity="distance"
        />
      )}
      {!isClimbingMeasured(line) && (
        <FormNumberField
          control={control}
          name="elevationGainM"
          label={t('common:statistics.climb')}
          hint={t('edit.climbHint')}
          quantity="elevation"
        />
      )}
      <PrefectureField control={control} />
      <ToggleChips label={t('form.scenery')} options={tagOptions} field={tagsField} />
      <ToggleChips label={t('detail.bestSeason')} options={monthOptions} field={monthsField} />
      <CoverField control={control} />
    </>
  );
}
