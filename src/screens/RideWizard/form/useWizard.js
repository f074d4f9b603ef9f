import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { buildRideFields } from './rideFields';
import {
  createStepsSchema,
  findRefusedFieldName,
  findStepWithField,
  RIDE_STEPS,
} from './rideSteps';
import { useMeetingPoint } from './useMeetingPoint';
import { usePaceSuggestion } from './usePaceSuggestion';
import { useRouteChoice } from './useRouteChoice';

// The riders of a published ride are invited on a screen of their own.
const EDIT_STEPS = RIDE_STEPS.filter(step => step.name !== 'invitees');

/**
 * The state that the wizard's steps share.
 *
 * @param {import('./rideDraft').RideDraft} initialDraft
 * @param {object} [editedRide] The RideDetail that is being edited.
 */
export function useWizard(initialDraft, editedRide) {
  const steps = editedRide ? EDIT_STEPS : RIDE_STEPS;
  const [stepName, setStepName] = useState(initialDraft.stepName);
  const [canSkipToPreview, setCanSkipToPreview] = useState(Boolean(editedRide));
  const stepIndex = steps.findIndex(step => step.name === stepName);
  const validatedSteps = canSkipToPreview ? steps : steps.slice(0, stepIndex + 1);
  const isPastStep = name => stepIndex > steps.findIndex(step => step.name === name);

  const form = useForm({
    resolver: zodResolver(createStepsSchema(validatedSteps)),
    defaultValues: initialDraft.values,
  });
  const values = useWatch({ control: form.control });
  const route = useRouteChoice(initialDraft.route, {
    defaultName: values.title,
    isConfirmed: isPastStep('route'),
  });
  const meetingLookup = useMeetingPoint(form, route.coordinates[0]);
  const paceSuggestion = usePaceSuggestion(form, {
    routeId: route.routeId,
    isConfirmed: isPastStep('pace'),
  });
  const fields = useMemo(() => buildRideFields(values, route.routeId), [values, route.routeId]);

  useEffect(() => {
    form.setValue('hasRoute', route.hasRoute);
    if (route.hasRoute) {
      form.clearErrors('hasRoute');
    }
  }, [form, route.hasRoute]);

  // A route chosen offline can be refused later, and a file read offline is lost in a restart.
  if (!route.hasRoute && isPastStep('route')) {
    setStepName('route');
  }

  function openStep(nextStepName) {
    setCanSkipToPreview(canSkipToPreview || stepName === 'preview');
    setStepName(nextStepName);
  }

  /** Resolves to false after opening the first step that has an invalid field. */
  async function validateSteps() {
    let invalidStep;
    await form.handleSubmit(
      () => {},
      errors => {
        invalidStep = findStepWithField(Object.keys(errors));
        openStep(invalidStep.name);
      },
    )();
    return !invalidStep;
  }

  /** Shows an API error at its field. Returns false when it is about no field. */
  function showRefusal(error) {
    const fieldName = findRefusedFieldName(error);
    const step = findStepWithField([fieldName]);
    if (!step) {
      return false;
    }
    if (fieldName === 'hasRoute') {
      route.setRouteId(undefined);
    }
    form.setError(fieldName, { message: error.details?.[0]?.message ?? error.message });
    openStep(step.name);
    return true;
  }

  return {
    form,
    values,
    errors: form.formState.errors,
    fields,
    // The start time is final only once the meeting point's time zone is known.
    areFieldsComplete: Boolean(route.routeId && values.meetingPoint?.isLookedUp),
    route,
    paceSuggestion,
    backgroundQueries: [route.saving, meetingLookup],
    editedRide,
    step: steps[stepIndex],
    previousStep: steps[stepIndex - 1],
    nextStep: steps[stepIndex + 1],
    canSkipToPreview,
    openStep,
    validateSteps,
    showRefusal,
  };
}
