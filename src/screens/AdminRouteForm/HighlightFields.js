import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormNumberField } from '../../components/form/FormNumberField';
import { FormTextField } from '../../components/form/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { EMPTY_HIGHLIGHT, LIMITS } from './routeForm';

export function HighlightFields({ control, language }) {
  const { t } = useTranslation('routes');
  const { fields, append, remove } = useFieldArray({ control, name: 'highlights' });

  return (
    <>
      <SectionHeader title={t('detail.highlights')} />
      {fields.map((field, index) => (
        <Card key={`${field.id}-${language}`}>
          <Row justify="space-between">
            <Text variant="cardTitle">{t('form.highlight', { number: index + 1 })}</Text>
            <IconButton
              icon={X}
              label={t('form.removeHighlight', { number: index + 1 })}
              variant="control"
              onPress={() => remove(index)}
            />
          </Row>
          <FormTextField
            control={control}
            name={`highlights.${index}.${language}.name`}
            label={t('form.highlightName')}
            maxCharacters={LIMITS[`highlights.${language}.name`].maxLength}
          />
          <FormTextField
            control={control}
            name={`highlights.${index}.${language}.description`}
            label={t('form.highlightDescription')}
            maxCharacters={LIMITS[`highlights.${language}.description`].maxLength}
            multiline
          />
          <FormNumberField
            control={control}
            name={`highlights.${index}.distanceKm`}
            label={t('form.highlightDistance')}
            quantity="distance"
          />
        </Card>
      ))}
      {fields.length < LIMITS.highlights.maxItems && (
        <Button
          icon={Plus}
          label={t('form.addHighlight')}
          variant="secondary"
          onPress={() => append(EMPTY_HIGHLIGHT)}
        />
      )}
    </>
  );
}
