import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/screen/StackScreen';
import { QueryContent } from '../../components/states/QueryContent';
import { useGetRideQuery, useGetRouteQuery } from '../../data/api';
import { useAccountValue } from '../../data/useAccountValue';
import { useFormatters } from '../../i18n/useFormatters';
import { DraftChoice } from './DraftChoice';
import { useDraftFileReader } from './draftFile';
import { EditRideWizard } from './EditRideWizard';
import { createEmptyDraft, createRepeatDraft, createRouteDraft } from './form/rideDraft';
import { NewRideWizard } from './NewRideWizard';

/** Opens empty, or from one of the parameters `routeId`, `repeatRideId` and `editRideId`. */
export function RideWizardScreen({
  route: { params: { routeId, repeatRideId, editRideId } = {} },
}) {
  const { t } = useTranslation('wizard');
  const { timeZone } = useFormatters();
  const [storedDraft, setStoredDraft] = useAccountValue('rideDraft');
  const [isChoosingDraft, setIsChoosingDraft] = useState(storedDraft !== null && !editRideId);
  const [resumedDraft, setResumedDraft] = useState(null);
  const attachDraftFile = useDraftFileReader();
  const rideId = editRideId ?? repeatRideId;
  const rideQuery = useGetRideQuery({ id: rideId }, { skip: !rideId });
  const routeQuery = useGetRouteQuery({ id: routeId }, { skip: !routeId });

  const isPrefilled = Boolean(rideId ?? routeId);
  const prefillQuery = rideId ? rideQuery : routeQuery;

  async function resumeDraft() {
    setResumedDraft(await attachDraftFile(storedDraft));
    setIsChoosingDraft(false);
  }

  function discardDraft() {
    setStoredDraft(null);
    setIsChoosingDraft(false);
  }

  function createDraft() {
    const now = Date.now();
    if (repeatRideId) {
      return createRepeatDraft(rideQuery.currentData, now);
    }
    if (routeId) {
      return createRouteDraft(routeQuery.currentData, { now, timeZone });
    }
    return createEmptyDraft({ now, timeZone });
  }

  if (isChoosingDraft && storedDraft) {
    return (
      <DraftChoice
        draft={storedDraft}
        isPrefilled={isPrefilled}
        onResume={resumeDraft}
        onDiscard={discardDraft}
      />
    );
  }
  if (isPrefilled && !resumedDraft && !prefillQuery.currentData) {
    return (
      <StackScreen title={t(editRideId ? 'edit.title' : 'rides:createRide')}>
        <QueryContent query={prefillQuery} />
      </StackScreen>
    );
  }
  if (editRideId) {
    return <EditRideWizard ride={rideQuery.currentData} />;
  }
  return <NewRideWizard createDraft={() => resumedDraft ?? createDraft()} />;
}
