import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useProfile } from '../../data/useSession';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';

export function QueuedActivityCard({ entry: { id, body, refusal }, onDiscard }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const { timeZone } = useProfile();
  const { formatDateTime, formatDistance, formatDuration, formatElevation } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);

  const details = [formatDuration(body.movingTimeS), formatElevation(body.elevationGainM)];

  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <Text variant="caption">{formatDateTime(body.startedAt, timeZone)}</Text>
          <Text variant="subheading">{formatDistance(body.distanceKm)}</Text>
          <Text variant="secondary">{joinFacts(details)}</Text>
        </Column>
        <IconButton
          variant="control"
          icon={Trash}
          label={t('queue.discardEntry')}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {refusal ? (
        <Notice
          tone="danger"
          title={t('queue.refused')}
          message={getErrorMessage(refusal)}
          action={{
            label: t('queue.correct'),
            onPress: () => navigation.navigate('ManualActivity', { queuedActivityId: id }),
          }}
        />
      ) : (
        <StatusPill tone="warning" icon={CloudUpload} label={t('queue.waiting')} />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('queue.discardTitle')}
        message={t('queue.discardMessage')}
        confirmLabel={t('queue.discard')}
        isDestructive
        onConfirm={() => onDiscard(id)}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
