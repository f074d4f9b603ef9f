import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useRideFormatters } from '../../components/rides/useRideFormatters';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { useToast } from '../../components/useToast';
import { api } from '../../data/api';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useFileExport } from '../../data/useFileExport';

const EXPORT_FORMATS = {
  gpx: { endpoint: api.endpoints.exportRideGpx, icon: Download },
  calendar: { endpoint: api.endpoints.exportRideCalendar, icon: CalendarPlus },
};

function ExportRow({ format, rideId, onDone }) {
  const { t } = useTranslation('rides');
  const { endpoint, icon } = EXPORT_FORMATS[format];
  const offlineReason = useOfflineReason();
  const { exportFile, isExporting } = useFileExport(endpoint);

  return (
    <ListRow
      icon={icon}
      title={t(`share.${format}`)}
      subtitle={offlineReason ?? t(`share.${format}Hint`)}
      trailing={isExporting && <ActivityIndicator />}
      disabled={Boolean(offlineReason) || isExporting}
      onPress={() => exportFile({ id: rideId }).then(onDone)}
    />
  );
}

/** The sheet closes last, because iOS cannot present its share sheet from a closing modal. */
export function ShareRideButton({ ride }) {
  const { t } = useTranslation('rides');
  const { share } = usePlatformAdapters();
  const { formatMeeting } = useRideFormatters();
  const { showErrorToast } = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet() {
    setIsSheetVisible(false);
  }

  function shareLink() {
    const message = [ride.title, formatMeeting(ride), `ashinami://rides/${ride.id}`].join('\n');
    share.shareText({ message }).catch(showErrorToast).finally(closeSheet);
  }

  return (
    <>
      <IconButton icon={Share} label={t('share.title')} onPress={() => setIsSheetVisible(true)} />
      <Sheet isVisible={isSheetVisible} title={t('share.title')} onClose={closeSheet}>
        <RowGroup>
          <ListRow
            icon={Link}
            title={t('share.link')}
            subtitle={t('share.linkHint')}
            onPress={shareLink}
          />
          <ExportRow format="gpx" rideId={ride.id} onDone={closeSheet} />
          <ExportRow format="calendar" rideId={ride.id} onDone={closeSheet} />
        </RowGroup>
      </Sheet>
    </>
  );
}
