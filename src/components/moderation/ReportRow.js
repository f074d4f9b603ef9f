import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ListRow';
import { ReportSheet } from './ReportSheet';

export function ReportRow({ subjectType, subjectId }) {
  const { t } = useTranslation('moderation');
  const [isReporting, setIsReporting] = useState(false);

  return (
    <>
      <ListRow
        icon={Flag}
        title={t(`report.title.${subjectType}`)}
        isDestructive
        onPress={() => setIsReporting(true)}
      />
      <ReportSheet
        isVisible={isReporting}
        subjectType={subjectType}
        subjectId={subjectId}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
