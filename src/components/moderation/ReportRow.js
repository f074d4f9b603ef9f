import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ListRow';
import { Sheet } from '../sheets/Sheet';
import { useReportSheetProps } from './useReportSheetProps';

export function ReportRow({ subjectType, subjectId }) {
  const { t } = useTranslation('moderation');
  const [isReporting, setIsReporting] = useState(false);
  const closeSheet = () => setIsReporting(false);
  const sheetProps = useReportSheetProps({ subjectType, subjectId, onSent: closeSheet });

  return (
    <>
      <ListRow
        icon={Flag}
        title={t(`report.title.${subjectType}`)}
        isDestructive
        onPress={() => setIsReporting(true)}
      />
      <Sheet isVisible={isReporting} onClose={closeSheet} {...sheetProps} />
    </>
  );
}
