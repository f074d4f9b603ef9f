import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ProgressSummary } from '../../components/activities/ProgressSummary';
import { Column } from '../../components/Column';
import { useScrollViewProps } from '../../components/screen/useScrollViewProps';
import { SectionHeader } from '../../components/SectionHeader';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { ImportResultRow } from './ImportResultRow';
import { ImportSummary } from './ImportSummary';

function listFailuresFirst(entries) {
  const isFailure = entry => entry.status === 'failed';
  return [...entries.filter(isFailure), ...entries.filter(entry => !isFailure(entry))];
}

export function ImportResults({ entries, progress, interruptionError, onChooseFiles }) {
  const { t } = useTranslation('fileImport');
  const scrollViewProps = useScrollViewProps({});

  const header = (
    <Column>
      <ImportSummary entries={entries} progress={progress} onChooseFiles={onChooseFiles} />
      {!progress && (
        <>
          <ErrorNotice error={interruptionError} />
          <ProgressSummary progresses={entries.flatMap(entry => entry.activity?.progress ?? [])} />
        </>
      )}
      <SectionHeader title={t('files')} />
    </Column>
  );

  return (
    <FlatList
      {...scrollViewProps}
      data={progress ? entries : listFailuresFirst(entries)}
      renderItem={({ item }) => (
        <ImportResultRow entry={item} isActive={item.id === progress?.entryId} />
      )}
      ListHeaderComponent={header}
    />
  );
}
