import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { SectionHeader } from '../../components/SectionHeader';
import { LIMITS, PARAGRAPH_FIELD_NAMES, TEXT_FIELD_NAMES } from './routeForm';

export function TextFields({ control, language }) {
  const { t } = useTranslation('routes');

  return (
    <>
      <SectionHeader title={t('form.texts', { language: t(`form.languages.${language}`) })} />
      {TEXT_FIELD_NAMES.map(name => (
        <FormTextField
          key={name}
          control={control}
          name={`texts.${language}.${name}`}
          label={t(`form.fields.${name}`)}
          maxCharacters={LIMITS[`texts.${language}.${name}`].maxLength}
          multiline={name === 'tagline' || PARAGRAPH_FIELD_NAMES.includes(name)}
        />
      ))}
    </>
  );
}
