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
import { useRidePreview } from './useRidePreview';
import { useRouteChoice } from './useRouteChoice';

function findStepIndex(stepName) {
  return RIDE_STEPS.findIndex(step => step.name === stepName);
}

function isRequiredStep(step) {
  return !step.isOptional;
}

/**
 * The state that the wizard's steps share. A new ride takes the steps in order. An edited ride
 * starts on the preview, from which each step opens and to which it returns.
 *
 * @param {import('../../../data/persisted/rideDraftSchema').RideDraft} initialDraft
 * @param {object} [editedRide] The RideDetail that is being edited.
 */
export function useWizard(initialDraft, editedRide) {
  const [stepName, setStepName] = useState(initialDraft.stepName);
  const [canSkipToPreview, setCanSkipToPreview] = useState(false);
  const stepIndex = findStepIndex(stepName);
  const isPreviewOpen = stepName === 'preview';
  const validatedSteps = canSkipToPreview ? RIDE_STEPS : RIDE_STEPS.slice(0, stepIndex + 1);
  const isPastStep = name => stepIndex > findStepIndex(name);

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
  const areStopsOutdated = values.stops.length > 0 && values.stopsRouteId !== route.routeId;
  // The start time is final only once the meeting point's time zone is known.
  const areFieldsComplete =
    Boolean(route.routeId && values.meetingPoint?.isLookedUp) && !areStopsOutdated;
  const preview = useRidePreview(isPreviewOpen && areFieldsComplete ? fields : null, showRefusal);

  useEffect(() => {
    form.setValue('hasRoute', route.hasRoute);
    if (route.hasRoute) {
      form.clearErrors('hasRoute');
    }
  }, [form, route.hasRoute]);

  // A route chosen offline can be refused later, and the system can delete a draft's file.
  if (!route.hasRoute && isPastStep('route')) {
    setStepName('route');
  }

  /** `stops` lie on the current route. */
  function setStops(stops) {
    form.setValue(
      'stops',
      [...stops].sort((first, second) => first.distanceKm - second.distanceKm),
    );
    form.setValue('stopsRouteId', route.routeId);
    form.clearErrors('stops');
  }

  function openStep(nextStepName) {
    setCanSkipToPreview(canSkipToPreview || isPreviewOpen);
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

  async function advanceTo(nextStepName) {
    if (await validateSteps()) {
      openStep(nextStepName);
    }
  }

  function goBack() {
    if (editedRide) {
      advanceTo('preview');
    } else {
      openStep(RIDE_STEPS.slice(0, stepIndex).findLast(isRequiredStep).name);
    }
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
    if (fieldName === 'stops') {
      route.setIsPlanningStops(true);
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
    areFieldsComplete,
    areStopsOutdated,
    setStops,
    route,
    paceSuggestion,
    preview,
    backgroundQueries: [route.saving, meetingLookup],
    editedRide,
    step: RIDE_STEPS[stepIndex],
    nextStep: RIDE_STEPS.slice(stepIndex + 1).find(isRequiredStep),
    canGoBack: editedRide ? !isPreviewOpen : stepIndex > 0,
    canSkipToPreview,
    openStep,
    advanceTo,
    goBack,
    validateSteps,
    showRefusal,
  };
}
