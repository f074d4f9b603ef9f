import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Field } from '../../../components/form/Field';
import { Notice } from '../../../components/Notice';
import { RangeSlider } from '../../../components/RangeSlider';
import { Text } from '../../../components/Text';
import { usePlatformAdapters } from '../../../data/PlatformAdaptersContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { computeSliderScale, convertBandFromDisplay, convertBandToDisplay } from '../form/paceBand';
import { PaceHistogram } from './PaceHistogram';

function OwnPace({ expectedPace, band }) {
  const { t } = useTranslation('wizard');
  const { formatSpeed } = useFormatters();

  if (!expectedPace) {
    return <Text variant="secondary">{t('pace.noForecast')}</Text>;
  }
  const { speedKmh, isRoughEstimate } = expectedPace;
  const forecast = t(isRoughEstimate ? 'pace.roughForecast' : 'pace.forecast', {
    speed: formatSpeed(speedKmh),
  });
  if (speedKmh < band.minKmh) {
    return <Notice tone="warning" title={t('pace.organiserSlower')} message={forecast} />;
  }
  if (speedKmh > band.maxKmh) {
    return <Notice tone="warning" title={t('pace.organiserFaster')} message={forecast} />;
  }
  return <Text variant="secondary">{forecast}</Text>;
}

/** `bins` is undefined while the audience loads, and empty when there is no histogram to show. */
export function PaceBandCard({ wizard: { form, values, errors, paceSuggestion }, bins }) {
  const { t } = useTranslation('wizard');
  const { haptics } = usePlatformAdapters();
  const formatters = useFormatters();

  const band = values.paceBand;
  const scale = computeSliderScale(band, formatters);
  const suggestion = paceSuggestion.currentData;

  function changeBand(speeds) {
    haptics.triggerSelection();
    form.setValue('isPaceChosen', true);
    form.setValue('paceBand', convertBandFromDisplay(speeds, formatters));
    form.clearErrors('paceBand');
  }

  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline">{t('pace.band')}</Text>
        <Text variant="statistic">{formatters.formatPaceBand(band.minKmh, band.maxKmh)}</Text>
        {bins?.length !== 0 && (
          <PaceHistogram
            bins={bins ?? []}
            band={band}
            scale={convertBandFromDisplay([scale.min, scale.max], formatters)}
          />
        )}
        <Field error={errors.paceBand?.message}>
          <RangeSlider
            {...scale}
            label={t('common:statistics.pace')}
            values={convertBandToDisplay(band, formatters)}
            formatValue={speed => `${speed} ${formatters.getUnitLabel('speed')}`}
            onChange={changeBand}
          />
        </Field>
        {suggestion && <OwnPace expectedPace={suggestion.expectedPace} band={band} />}
      </Column>
    </Card>
  );
}
