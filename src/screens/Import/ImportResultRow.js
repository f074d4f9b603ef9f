import Clock from 'lucide-react-native/icons/clock';
import CopyCheck from 'lucide-react-native/icons/copy-check';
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
import { getErrorMessage } from '../../i18n/getErrorMessage';

const BADGES_BY_STATUS = {
  active: { icon: Upload, tone: 'accent' },
  pending: { icon: Clock, tone: 'neutral' },
  duplicate: { icon: CopyCheck, tone: 'success' },
  failed: { icon: TriangleAlert, tone: 'danger' },
};

// Progress renders the list many times a second; a row changes only with its own entry.
export const ImportResultRow = memo(function ImportResultRow({ entry, isActive }) {
  const { t } = useTranslation('activities');

  const { file, activity, fileErrorCode, apiError } = entry;
  const status = isActive ? 'active' : entry.status;

  if (activity) {
    return <ActivityCard activity={activity} fileName={file.name} />;
  }
  return (
    <Card accessible>
      <Row gap="md">
        <HexagonBadge size={44} {...BADGES_BY_STATUS[status]} />
        <Column gap="none" isFlexible>
          <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="cardTitle">
            {t(fileErrorCode ? 'fileErrors.title' : `import.statuses.${status}`)}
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
});
