import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { api } from '../../data/api';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useFileExport } from '../../data/useFileExport';
import { useToast } from '../../data/useToast';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';

const MODAL_DISMISSAL_DELAY_MS = 150;

export function ShareRideButton({ ride }) {
  const { t } = useTranslation('rides');
  const { share } = usePlatformAdapters();
  const { formatDateTime } = useFormatters();
  const { showErrorToast } = useToast();
  const offlineReason = useOfflineReason();
  const gpxExport = useFileExport(api.endpoints.exportRideGpx);
  const calendarExport = useFileExport(api.endpoints.exportRideCalendar);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const gpxHint = t(ride.route.isOverview ? 'routes:line.overviewHint' : 'share.gpxHint');
  const formats = [
    { name: 'gpx', icon: Download, hint: gpxHint, ...gpxExport },
    { name: 'calendar', icon: CalendarPlus, hint: t('share.calendarHint'), ...calendarExport },
  ];

  // iOS can neither close a modal beneath its share sheet nor present one while a modal closes.
  function shareAfterClosing(openShareSheet) {
    setIsSheetVisible(false);
    setTimeout(openShareSheet, MODAL_DISMISSAL_DELAY_MS);
  }

  function shareLink() {
    const meeting = joinFacts([formatDateTime(ride.startAt, ride.timeZone), ride.meetLabel]);
    const message = [ride.title, meeting, `ashinami://rides/${ride.id}`].join('\n');
    share.shareText({ message }).catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        icon={Share}
        label={t('share.title')}
        isBusy={formats.some(format => format.isExporting)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('share.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <RowGroup>
          <ListRow
            icon={Link}
            title={t('share.link')}
            subtitle={t('share.linkHint')}
            onPress={() => shareAfterClosing(shareLink)}
          />
          {formats.map(({ name, icon, hint, exportFile }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`share.${name}`)}
              subtitle={offlineReason ?? hint}
              disabled={Boolean(offlineReason)}
              onPress={() => shareAfterClosing(() => exportFile({ id: ride.id }))}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
