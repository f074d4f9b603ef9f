import { useEffect } from 'react';
import { useGetRidePaceSuggestionQuery } from '../../../data/api';
import { useFormatters } from '../../../i18n/useFormatters';
import { convertBandFromDisplay, convertBandToDisplay } from './paceBand';

/**
 * Sets the pace band from the organiser's forecast until `isPaceChosen`. Once `isConfirmed`, a late
 * response does not change it.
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
