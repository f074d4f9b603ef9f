import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { ProgressSummary } from '../../components/activities/ProgressSummary';
import { Column } from '../../components/Column';
import { useScrollViewProps } from '../../components/screen/useScrollViewProps';
import { SectionHeader } from '../../components/SectionHeader';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { useFormatters } from '../../i18n/useFormatters';
import { ImportResultRow } from './ImportResultRow';
import { ImportSummary } from './ImportSummary';

const SECTION_STATUSES = [
  'manualMatch',
  'imported',
  'plannedRoute',
  'failed',
  'unsent',
  'pending',
  'duplicate',
  'skipped',
];
// An archive has thousands of rows, and every section must stay within reach.
const COLLAPSED_ROW_COUNT = 5;

export function ImportResults({ summary, onChooseFiles }) {
  const { t } = useTranslation('fileImport');
  const { formatNumber } = useFormatters();
  const scrollViewProps = useScrollViewProps({});
  const [isExpandedByStatus, setIsExpandedByStatus] = useState({});

  const { entriesByStatus, hasEnded, progresses } = summary;
  const sections = SECTION_STATUSES.map(status => ({
    key: status,
    data: isExpandedByStatus[status]
      ? entriesByStatus[status]
      : entriesByStatus[status].slice(0, COLLAPSED_ROW_COUNT),
  })).filter(section => section.data.length > 0);

  function renderSectionHeader({ section: { key: status } }) {
    const isExpanded = isExpandedByStatus[status];
    const rowCount = entriesByStatus[status].length;
    const action = rowCount > COLLAPSED_ROW_COUNT && {
      label: isExpanded ? t('showFewer') : t('showAll', { total: formatNumber(rowCount) }),
      onPress: () => setIsExpandedByStatus({ ...isExpandedByStatus, [status]: !isExpanded }),
    };
    return (
      <Column>
        {status === 'imported' && hasEnded && <ProgressSummary progresses={progresses} />}
        <SectionHeader title={t(`sections.${status}`)} action={action} />
      </Column>
    );
  }

  const header = (
    <Column>
      <ImportSummary summary={summary} onChooseFiles={onChooseFiles} />
      {hasEnded && <ErrorNotice error={entriesByStatus.unsent.at(-1)?.apiError} />}
    </Column>
  );

  return (
    <SectionList
      {...scrollViewProps}
      sections={sections}
      renderItem={({ item }) => <ImportResultRow entry={item} />}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
    />
  );
}
