import FolderOpen from 'lucide-react-native/icons/folder-open';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { EmptyState } from '../../components/states/EmptyState';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { useAccountValue } from '../../data/useAccountValue';

const EXPORT_GUIDES = [
  { name: 'strava', icon: Globe },
  { name: 'garmin', icon: Watch },
  { name: 'other', icon: Gauge },
];

export function ImportIntro({ onChooseFiles, onEnterManually }) {
  const { t } = useTranslation('fileImport');
  const offlineReason = useOfflineReason();
  const [resumeKey] = useAccountValue('importResumeKey');

  return (
    <>
      {resumeKey !== null && <Notice message={t('interrupted')} />}
      <EmptyState
        variant="hero"
        illustration="upload"
        title={t('introTitle')}
        message={t('introMessage')}
        action={{
          label: t('chooseFiles'),
          icon: FolderOpen,
          disabledReason: offlineReason,
          onPress: onChooseFiles,
        }}
        secondaryAction={{ label: t('activities:actions.enterManually'), onPress: onEnterManually }}
      />
      <RowGroup title={t('guidesTitle')} footnote={t('privacy')}>
        {EXPORT_GUIDES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`guides.${name}.title`)}
            subtitle={t(`guides.${name}.steps`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
