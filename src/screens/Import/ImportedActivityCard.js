import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ActivityCard } from '../../components/activities/ActivityCard';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useLatestActivity } from '../../data/activityQueries';
import { FileStatusCard } from './FileStatusCard';

export function ImportedActivityCard({ entry: { file, activity } }) {
  const { t } = useTranslation('fileImport');
  const latestActivity = useLatestActivity(activity);

  if (!latestActivity) {
    return <FileStatusCard file={file} status="deleted" />;
  }
  return (
    <ActivityCard activity={latestActivity}>
      <Row>
        <StatusPill tone="success" icon={Check} label={t(`outcomes.${activity.outcome}`)} />
        <Text variant="caption" numberOfLines={1} ellipsizeMode="middle" isFlexible>
          {file.name}
        </Text>
      </Row>
    </ActivityCard>
  );
}
