import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { api } from '../../../data/api';
import { useWrite } from '../../../data/useWrite';

export function AbsenceNotice({ rideId }) {
  const { t } = useTranslation('rideDay');
  const [updateAttendance] = useWrite(api.endpoints.updateRideAttendance);

  const action = {
    label: t('attendance.change'),
    onPress: () => updateAttendance({ id: rideId, body: { isAbsent: false } }),
  };
  return <Notice tone="neutral" message={t('attendance.absent')} action={action} />;
}
