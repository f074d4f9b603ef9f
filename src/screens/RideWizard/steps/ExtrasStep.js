import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/ChipRow';
import { Field } from '../../../components/form/Field';
import { TagChips } from '../../../components/rides/TagChips';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { ToggleChips } from '../../../components/ToggleChips';
import { RIDE_LIMITS } from '../form/rideSteps';
import { RepeatWeeklyField } from './RepeatWeeklyField';
import { WeatherCallField } from './WeatherCallField';

/** The optional fields that most rides leave unset. */
export function ExtrasStep({ wizard, heading }) {
  const { t } = useTranslation('wizard');

  const { form, values } = wizard;

  return (
    <ScreenScrollView>
      {heading}
      <RepeatWeeklyField wizard={wizard} />
      <Field label={t('extras.tags')} hint={t('extras.tagsHint')}>
        <ChipRow isWrapping>
          <TagChips tags={values.tags} onChange={tags => form.setValue('tags', tags)} />
        </ChipRow>
      </Field>
      <Field label={t('ridePlan:bring.title')}>
        <ChipRow isWrapping>
          <ToggleChips
            options={RIDE_LIMITS.bring.enum.map(value => ({
              value,
              label: t(`ridePlan:bring.items.${value}`),
            }))}
            values={values.bring}
            onChange={bring => form.setValue('bring', bring)}
          />
        </ChipRow>
      </Field>
      <WeatherCallField wizard={wizard} />
    </ScreenScrollView>
  );
}
