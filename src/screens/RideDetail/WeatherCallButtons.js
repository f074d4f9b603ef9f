import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { api } from '../../data/api';
import { useIsOffline } from '../../data/useIsOffline';
import { useToast } from '../../data/useToast';
import { useWriteWithToast } from '../../data/useWriteWithToast';
import { RideCancellation } from './CancelRideRow';

/** The organiser's two answers to a pending weather call. */
export function WeatherCallButtons({ ride }) {
  const { t } = useTranslation('rideDay');
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [confirmWeather, { isLoading }] = useWriteWithToast(api.endpoints.confirmRideWeather, {
    onSuccess: () => showToast(t('weather.sent')),
  });

  const buttonProps = { size: 'small', isDisabled: isOffline, isFlexible: true };

  return (
    <Row>
      <RideCancellation ride={ride} defaultReason={t('weather.reason')}>
        {openSheet => (
          <Button
            {...buttonProps}
            label={t('weather.callOff')}
            variant="dangerSubtle"
            onPress={openSheet}
          />
        )}
      </RideCancellation>
      <Button
        {...buttonProps}
        label={t('weather.weRide')}
        isBusy={isLoading}
        onPress={() => confirmWeather({ id: ride.id })}
      />
    </Row>
  );
}
