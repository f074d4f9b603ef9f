import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../components/DeleteRow';
import { FormScreen } from '../../components/form/FormScreen';
import { useEditForm } from '../../components/form/useEditForm';
import { RowGroup } from '../../components/RowGroup';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { api } from '../../data/api';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';
import { useFormatters } from '../../i18n/useFormatters';
import { FactFields } from './FactFields';
import { HighlightFields } from './HighlightFields';
import { LineCard } from './LineCard';
import {
  TEXT_LANGUAGES,
  buildFormValues,
  createFormSchema,
  findLanguageWithError,
} from './routeForm';
import { TextFields } from './TextFields';

/** `newLine` is the `{source, preview}` that replaces the route's line when the form is saved. */
export function CuratedRouteForm({ route, newLine }) {
  const { t, i18n } = useTranslation('routes');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { showInfoToast, showToast } = useToast();
  const [language, setLanguage] = useState(i18n.language);
  const isNewRoute = !route.id;
  const line = newLine?.preview ?? route;
  const [saveRoute, write] = useWrite(
    isNewRoute ? api.endpoints.createCuratedRoute : api.endpoints.updateCuratedRoute,
    { showsErrorToast: false, onSuccess: handleSaved },
  );
  const { form, pickChanges } = useEditForm({
    savedValues: buildFormValues(route, formatters),
    resolver: zodResolver(createFormSchema({ line, formatters, t })),
    write,
  });
  const { control, handleSubmit, setValue, formState } = form;
  const { field: publishedField } = useController({ control, name: 'isPublished' });
  const { discardSheet, allowLeaving } = useDiscardConfirmation(
    formState.isDirty || Boolean(newLine),
  );

  const enteredClimbText = formatters.formatFieldText(
    'elevation',
    newLine?.source.elevationGainM ?? null,
  );
  const languageOptions = TEXT_LANGUAGES.map(value => ({
    value,
    label: t(`form.languages.${value}`),
  }));

  useEffect(() => {
    if (enteredClimbText) {
      setValue('elevationGainM', enteredClimbText, { shouldDirty: true });
    }
  }, [enteredClimbText, setValue]);

  function closeForm() {
    allowLeaving();
    // A save can finish after the curator has left.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleSaved() {
    showToast(t('edit.saved'));
    closeForm();
  }

  function handleInvalid(errors) {
    setLanguage(findLanguageWithError(errors, language) ?? language);
    showInfoToast(t('form.invalid'));
  }

  function handleValid(values) {
    const fields = isNewRoute ? values : pickChanges(values);
    // The server discards the previous line's climbing.
    const lineFields = newLine && { line: newLine.source, elevationGainM: values.elevationGainM };
    saveRoute({ id: route.id, body: { ...lineFields, ...fields } });
  }

  return (
    <FormScreen
      title={t(isNewRoute ? 'admin.new' : 'edit.title')}
      toolbar={
        <SegmentedControl options={languageOptions} value={language} onChange={setLanguage} />
      }
      overlay={discardSheet}
      write={write}
      submitLabel={t('common:actions.save')}
      disabledReason={line.polyline ? undefined : t('form.line.required')}
      onSubmit={handleSubmit(handleValid, handleInvalid)}
    >
      <LineCard line={line} />
      <RowGroup>
        <SwitchRow
          title={t('form.publish')}
          subtitle={t(publishedField.value ? 'form.publishHint' : 'form.draftHint')}
          value={publishedField.value}
          onChange={publishedField.onChange}
        />
      </RowGroup>
      <TextFields key={language} control={control} language={language} />
      <FactFields control={control} line={line} />
      <HighlightFields control={control} language={language} />
      {!isNewRoute && (
        <RowGroup>
          <DeleteRow
            endpoint={api.endpoints.deleteCuratedRoute}
            id={route.id}
            textPrefix="routes:delete"
            onDeleted={closeForm}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
