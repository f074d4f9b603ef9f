import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ListRow';
import { useReportSheetProps } from '../moderation/useReportSheetProps';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';

export function AnnouncementSheet({ announcement: pinnedAnnouncement, canReport, onClose }) {
  const { t } = useTranslation('rideDay');
  // A newer announcement must not become the subject of a report that is being written.
  const [announcement] = useState(pinnedAnnouncement);
  const [isReporting, setIsReporting] = useState(false);
  const reportSheetProps = useReportSheetProps({
    subjectType: 'announcement',
    subjectId: announcement.id,
    onSent: onClose,
  });

  // Both branches return a Sheet at the root, so that React keeps one modal mounted.
  if (isReporting) {
    return <Sheet isVisible onClose={onClose} {...reportSheetProps} />;
  }
  return (
    <Sheet isVisible title={t('announcement.title')} onClose={onClose}>
      <Text selectable>{announcement.text}</Text>
      {canReport && (
        <RowGroup>
          <ListRow
            icon={Flag}
            title={t('moderation:report.title.announcement')}
            isDestructive
            onPress={() => setIsReporting(true)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
