import Clock from 'lucide-react-native/icons/clock';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityCard } from '../../components/activities/ActivityCard';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { HexagonBadge } from '../../components/HexagonBadge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useLatestActivity } from '../../data/activityQueries';
import { getErrorMessage } from '../../i18n/getErrorMessage';

const BADGES_BY_STATUS = {
  active: { icon: Upload, tone: 'accent' },
  pending: { icon: Clock, tone: 'neutral' },
  duplicate: { icon: CopyCheck, tone: 'success' },
  failed: { icon: TriangleAlert, tone: 'danger' },
  deleted: { icon: Trash, tone: 'neutral' },
};

function FileStatusCard({ fileName, status, fileErrorCode, apiError }) {
  const { t } = useTranslation('fileImport');

  return (
    <Card accessible>
      <Row gap="md">
        <HexagonBadge size={44} {...BADGES_BY_STATUS[status]} />
        <Column gap="none" isFlexible>
          <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="cardTitle">
            {t(fileErrorCode ? 'fileErrors.title' : `statuses.${status}`)}
          </Text>
          {status === 'failed' && (
            <Text variant="secondary">
              {fileErrorCode ? t(`fileErrors.${fileErrorCode}`) : getErrorMessage(apiError)}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

function ImportedActivityCard({ fileName, activity }) {
  const latestActivity = useLatestActivity(activity);

  if (!latestActivity) {
    return <FileStatusCard fileName={fileName} status="deleted" />;
  }
  return (
    <ActivityCard activity={latestActivity}>
      <Text variant="caption">{fileName}</Text>
    </ActivityCard>
  );
}

// Progress renders the list many times a second; a row changes only with its own entry.
export const ImportResultRow = memo(function ImportResultRow({ entry, isActive }) {
  const { file, status, activity, fileErrorCode, apiError } = entry;

  if (activity) {
    return <ImportedActivityCard fileName={file.name} activity={activity} />;
  }
  return (
    <FileStatusCard
      fileName={file.name}
      status={isActive ? 'active' : status}
      fileErrorCode={fileErrorCode}
      apiError={apiError}
    />
  );
});
