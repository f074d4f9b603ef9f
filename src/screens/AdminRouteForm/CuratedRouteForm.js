import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../components/DeleteRow';
import { FormScreen } from '../../components/form/FormScreen';
import { useEditForm } from '../../components/form/useEditForm';
import { useTextRefusal } from '../../components/form/useTextRefusal';
import { RowGroup } from '../../components/RowGroup';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { SegmentedControl } from '../../components/SegmentedControl';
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
import { StatusFields } from './StatusFields';
import { TextFields } from './TextFields';

/** With a new line, the server discards the previous one's climbing and checked mark. */
function buildLineFields({ source }, { elevationGainM, isChecked }) {
  return { ...(source ? { line: source } : { shouldTrace: true }), elevationGainM, isChecked };
}

/**
 * `newLine` is the `{source, preview}` that replaces the route's line when the form is saved. A
 * trace has no `source`.
 */
export function CuratedRouteForm({ route, newLine }) {
  const { t, i18n } = useTranslation('routes');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { showInfoToast, showToast } = useToast();
  const [language, setLanguage] = useState(i18n.language);
  const [initialLineHash] = useState(route.lineHash);
  const isNewRoute = !route.id;
  const line = newLine?.preview ?? route;
  const [saveRoute, write] = useWrite(
    isNewRoute ? api.endpoints.createCuratedRoute : api.endpoints.updateCuratedRoute,
    { onSuccess: handleSaved },
  );
  const schema = createFormSchema({ route, line, formatters, t });
  const { form, pickChanges } = useEditForm({
    savedValues: buildFormValues(route, formatters),
    resolver: zodResolver(schema),
    write,
  });
  const { control, handleSubmit, setValue, formState } = form;
  // The footer shows the refusal too, because its field can be in the other language's tab.
  useTextRefusal(form.setError, write.error);
  const { discardSheet, leaveScreen } = useDiscardConfirmation(
    formState.isDirty || Boolean(newLine),
  );

  const enteredClimbText = formatters.formatFieldText(
    'elevation',
    newLine?.source?.elevationGainM ?? null,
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

  useEffect(() => {
    if (newLine) {
      setValue('isChecked', false, { shouldDirty: true });
    }
  }, [newLine, setValue]);

  function editLine() {
    const { data: distanceKm } = schema.shape.distanceKm.safeParse(form.getValues('distanceKm'));
    // The server traces the stored waypoints, so a new overview must be saved first.
    const trace = route.isOverview && !newLine ? { routeId: route.id, distanceKm } : undefined;
    navigation.navigate('AdminRouteLine', { waypoints: line.waypoints ?? [], trace });
  }

  function handleSaved() {
    showToast(t('edit.saved'));
    leaveScreen();
  }

  function handleInvalid(errors) {
    setLanguage(findLanguageWithError(errors, language) ?? language);
    showInfoToast(t('form.invalid'));
  }

  function handleValid(values) {
    const fields = isNewRoute ? values : pickChanges(values);
    const lineFields = newLine && buildLineFields(newLine, values);
    const body = { ...lineFields, ...fields };
    if ('isChecked' in body || 'highlights' in body) {
      // A failed save refetches the route, so the curator has then seen its current line.
      body.expectedLineHash = write.error ? route.lineHash : initialLineHash;
    }
    saveRoute({ id: route.id, body });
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
      <LineCard line={line} isReplaced={Boolean(newLine) && !isNewRoute} onEdit={editLine} />
      <StatusFields control={control} checkedAt={newLine ? null : route.checkedAt} />
      <TextFields key={language} control={control} language={language} />
      <FactFields control={control} line={line} />
      <HighlightFields control={control} language={language} />
      {!isNewRoute && (
        <RowGroup>
          <DeleteRow
            endpoint={api.endpoints.deleteCuratedRoute}
            id={route.id}
            textPrefix="routes:delete"
            onDeleted={leaveScreen}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
