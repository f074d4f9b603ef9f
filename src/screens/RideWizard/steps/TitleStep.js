import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/FormTextField';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { RIDE_LIMITS } from '../form/rideSteps';

export function TitleStep({ wizard: { form, values }, heading }) {
  const { t } = useTranslation('wizard');

  return (
    <ScreenScrollView>
      {heading}
      <FormTextField
        control={form.control}
        name="title"
        autoFocus={values.title === ''}
        label={t('title.label')}
        placeholder={t('title.placeholder')}
        maxCharacters={RIDE_LIMITS.title.maxLength}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        multiline
        control={form.control}
        name="description"
        label={t('title.description')}
        placeholder={t('title.descriptionPlaceholder')}
        hint={t('title.descriptionHint')}
        maxCharacters={RIDE_LIMITS.description.maxLength}
      />
    </ScreenScrollView>
  );
}
