import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { api } from '../../../data/api';
import { useWriteWithToast } from '../../../data/useWriteWithToast';

export function AbsenceNotice({ rideId }) {
  const { t } = useTranslation('rideDay');
  const [updateAttendance] = useWriteWithToast(api.endpoints.updateRideAttendance);

  const action = {
    label: t('attendance.change'),
    onPress: () => updateAttendance({ id: rideId, body: { isAbsent: false } }),
  };
  return <Notice tone="neutral" message={t('attendance.absent')} action={action} />;
}
