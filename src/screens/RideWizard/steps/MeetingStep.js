import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/FormTextField';
import { PickerField } from '../../../components/form/PickerField';
import { LocationSearchSheet } from '../../../components/locations/LocationSearchSheet';
import { EditableMap } from '../../../components/map/EditableMap';
import { MapPanel } from '../../../components/map/MapPanel';
import { useRouteLines } from '../../../components/map/useRouteLines';
import { TextAction } from '../../../components/TextAction';
import { useIsKeyboardVisible } from '../../../components/useIsKeyboardVisible';
import { useProfile } from '../../../data/useSession';
import { RIDE_LIMITS } from '../form/rideSteps';
import {
  moveMeetingPin,
  restoreMeetingLabel,
  selectMeetingLocation,
} from '../form/useMeetingPoint';
import { MeetingDistanceNotice } from './MeetingDistanceNotice';
import { StepHeader } from './StepHeader';
import { TimeZoneNotice } from './TimeZoneNotice';

const MEETING_ZOOM = 13;

export function MeetingStep({ wizard, heading }) {
  const { t } = useTranslation('wizard');
  const { homeCentre } = useProfile();
  const { form, values, errors, route } = wizard;
  const { meetingPoint } = values;
  const lines = useRouteLines(route.line);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isSearching, setIsSearching] = useState(false);
  // The camera follows the meeting point, except after a press or drag on the map.
  const [heldCenter, setHeldCenter] = useState(null);

  const { lat, lon } = meetingPoint ?? homeCentre;
  const center = heldCenter && !meetingPoint?.isRouteStart ? heldCenter : { lat, lon };
  const pin = {
    id: 'meeting',
    kind: 'pin',
    coordinate: { lat, lon },
    isDraggable: true,
    accessibilityLabel: t('meeting.label'),
  };

  function dropPin(position) {
    setHeldCenter(center);
    moveMeetingPin(form, position);
  }

  function selectLocation(location) {
    setHeldCenter(null);
    selectMeetingLocation(form, location);
  }

  return (
    <>
      {!isKeyboardVisible && (
        <StepHeader>
          {heading}
          <PickerField
            icon={Search}
            placeholder={t('meeting.search')}
            error={errors.meetingPoint?.message}
            onPress={() => setIsSearching(true)}
          />
        </StepHeader>
      )}
      <EditableMap
        accessibilityLabel={t('meeting.mapLabel')}
        camera={{ center, zoom: MEETING_ZOOM }}
        lines={lines}
        markers={meetingPoint ? [pin] : undefined}
        onPress={dropPin}
        onMarkerDragEnd={(_markerId, position) => dropPin(position)}
      />
      <MapPanel>
        <FormTextField
          control={form.control}
          name="meetLabel"
          icon={MapPin}
          label={t('meeting.label')}
          hint={t(meetingPoint?.isRouteStart ? 'meeting.routeStartHint' : 'meeting.hint')}
          maxCharacters={RIDE_LIMITS.meetLabel.maxLength}
          returnKeyType="done"
        />
        {Boolean(meetingPoint?.replacedLabel) && (
          <TextAction label={t('meeting.restoreLabel')} onPress={() => restoreMeetingLabel(form)} />
        )}
        <MeetingDistanceNotice wizard={wizard} />
        <TimeZoneNotice startAt={values.startAt} timeZone={values.timeZone} />
      </MapPanel>
      <LocationSearchSheet
        isVisible={isSearching}
        title={t('meeting.search')}
        origin={route.coordinates[0] ?? homeCentre}
        onSelect={selectLocation}
        onClose={() => setIsSearching(false)}
      />
    </>
  );
}
