import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DeleteRow } from '../../components/DeleteRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/screen/StackScreen';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useOfflineReason } from '../../components/states/useOfflineReason';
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
  const offlineReason = useOfflineReason();
  const [language, setLanguage] = useState(i18n.language);
  const isNewRoute = !route.id;
  const line = newLine?.preview ?? route;
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createFormSchema({ line, formatters, t })),
    // A cached route is shown first. Its refetch updates the fields that have not been edited.
    values: buildFormValues(route, formatters),
    resetOptions: { keepDirtyValues: true },
  });
  const { field: publishedField } = useController({ control, name: 'isPublished' });
  const { discardSheet, allowLeaving } = useDiscardConfirmation(
    formState.isDirty || Boolean(newLine),
  );
  const [saveRoute, { isLoading }] = useWrite(
    isNewRoute ? api.endpoints.createCuratedRoute : api.endpoints.updateCuratedRoute,
    { onSuccess: handleSaved },
  );

  const enteredClimbText = formatters.formatFieldText(
    'elevation',
    newLine?.source.elevationGainM ?? null,
  );
  const isDistanceEdited = formState.dirtyFields.distanceKm;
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
    // The field is rounded to 0.1 mi or km, so sending it back unedited would alter the distance.
    const distanceKm = isDistanceEdited ? values.distanceKm : undefined;
    saveRoute({ id: route.id, body: { ...values, distanceKm, line: newLine?.source } });
  }

  return (
    <StackScreen
      title={t(isNewRoute ? 'admin.new' : 'edit.title')}
      toolbar={
        <SegmentedControl options={languageOptions} value={language} onChange={setLanguage} />
      }
      footer={
        <Button
          label={t('common:actions.save')}
          isBusy={isLoading}
          disabledReason={line.polyline ? offlineReason : t('form.line.required')}
          onPress={handleSubmit(handleValid, handleInvalid)}
        />
      }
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
      {discardSheet}
    </StackScreen>
  );
}
