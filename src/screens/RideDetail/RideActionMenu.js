import { ReportRow } from '../../components/moderation/ReportRow';
import { RowGroup } from '../../components/RowGroup';
import { CancelRideRow } from './CancelRideRow';
import { StopRepeatingRow } from './StopRepeatingRow';

/** The ride's less frequent actions. */
export function RideActionMenu({ ride }) {
  if (ride.isOrganiser && !ride.canManage && !ride.isWeekly) {
    return null;
  }
  return (
    <RowGroup>
      {ride.isOrganiser && ride.isWeekly && <StopRepeatingRow ride={ride} />}
      {ride.canManage && <CancelRideRow ride={ride} />}
      {!ride.isOrganiser && <ReportRow subjectType="ride" subjectId={ride.id} />}
    </RowGroup>
  );
}
