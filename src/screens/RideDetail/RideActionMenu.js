import { ReportRow } from '../../components/moderation/ReportRow';
import { RowGroup } from '../../components/RowGroup';
import { CancelRideRow } from './CancelRideRow';

/** The ride's less frequent actions. */
export function RideActionMenu({ ride }) {
  if (ride.isOrganiser && !ride.canManage) {
    return null;
  }
  return (
    <RowGroup>
      {ride.canManage && <CancelRideRow ride={ride} />}
      {!ride.isOrganiser && <ReportRow subjectType="ride" subjectId={ride.id} />}
    </RowGroup>
  );
}
