import { useTranslation } from 'react-i18next';

/** The texts of an `OrganiserRecord`. Empty without a `record`, or before the first led ride. */
export function useOrganiserFacts(record) {
  const { t } = useTranslation('rideDay');

  if (!record?.ledRideCount) {
    return [];
  }
  const ledRides = t('organiser.ledRides', { count: record.ledRideCount });
  if (record.asAdvertisedShare === null) {
    return [ledRides];
  }
  const tenthCount = Math.round(record.asAdvertisedShare * 10);
  return [ledRides, t('organiser.asAdvertised', { tenthCount })];
}
