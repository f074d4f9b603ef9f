import { useEffect } from 'react';
import { useGetRidePaceSuggestionQuery } from '../../../data/api';
import { useFormatters } from '../../../i18n/useFormatters';
import { convertBandFromDisplay, convertBandToDisplay } from './paceBand';

/**
 * Keeps the pace band around the organiser's forecast for the route, until they move it. A band
 * that `isConfirmed` is left alone, so that a late forecast cannot change it unseen.
 */
export function usePaceSuggestion(form, { routeId, isConfirmed }) {
  const formatters = useFormatters();
  const query = useGetRidePaceSuggestionQuery({ routeId }, { skip: !routeId });
  const suggestion = query.currentData;

  useEffect(() => {
    if (suggestion && !isConfirmed && !form.getValues('isPaceChosen')) {
      const band = { minKmh: suggestion.paceMinKmh, maxKmh: suggestion.paceMaxKmh };
      const roundedSpeeds = convertBandToDisplay(band, formatters);
      form.setValue('paceBand', convertBandFromDisplay(roundedSpeeds, formatters));
    }
  }, [form, formatters, suggestion, isConfirmed]);

  return query;
}
