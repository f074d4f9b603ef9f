import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { useActivityQueue } from '../../data/activityQueue';
import { api } from '../../data/api';
import { useIsOffline } from '../../data/useIsOffline';
import { useWriteWithToast } from '../../data/useWriteWithToast';
import { moment } from '../../i18n/moment';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Column';
import { FactLine } from '../FactLine';
import { Notice } from '../Notice';
import { RouteThumbnail } from '../RouteThumbnail';
import { Row } from '../Row';
import { Text } from '../Text';

function overlapsRide({ startedAt, movingTimeS }, ride) {
  const start = moment(startedAt);
  return start.isBefore(ride.expectedEndAt) && start.add(movingTimeS, 's').isAfter(ride.startAt);
}

/** Asks whether the rider rode. `onBeforeOpen` is called before Import or the entry form opens. */
export function AttendanceCard({ ride, onBeforeOpen }) {
  const { t } = useTranslation('rideDay');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const { entries } = useActivityQueue();
  const [updateAttendance, { isLoading }] = useWriteWithToast(api.endpoints.updateRideAttendance);

  const { startAt: startedAt, distanceKm, elevationGainM } = ride;
  const rideValues = { startedAt, distanceKm, elevationGainM };
  const smallButtonProps = { variant: 'secondary', size: 'small', isFlexible: true };

  function openScreen(name, params) {
    onBeforeOpen?.();
    navigation.navigate(name, params);
  }

  if (entries.some(entry => !entry.refusal && overlapsRide(entry.body, ride))) {
    return <Notice icon={CloudUpload} title={ride.title} message={t('attendance.queued')} />;
  }
  return (
    <Card>
      <Row gap="md">
        <RouteThumbnail cover={ride.cover} polyline={ride.thumbnailPolyline} size={52} />
        <Column gap="none" isFlexible>
          <Text variant="subheading" role="heading">
            {t('attendance.question')}
          </Text>
          <FactLine
            variant="secondary"
            facts={[ride.title, formatDate(startedAt, ride.timeZone)]}
          />
        </Column>
      </Row>
      <Column gap="sm">
        <Button
          label={t('attendance.import')}
          icon={Upload}
          size="small"
          onPress={() => openScreen('Import')}
        />
        <Row>
          <Button
            {...smallButtonProps}
            label={t('attendance.enter')}
            onPress={() => openScreen('ManualActivity', { rideValues })}
          />
          <Button
            {...smallButtonProps}
            label={t('attendance.no')}
            isBusy={isLoading}
            isDisabled={isOffline}
            onPress={() => updateAttendance({ id: ride.id, body: { isAbsent: true } })}
          />
        </Row>
      </Column>
    </Card>
  );
}
