import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../data/useIsOffline';
import { useFormatters } from '../../i18n/useFormatters';
import { useBubbleStyles } from './useBubbleStyles';

function DeliveryStatus({ message }) {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormatters();
  const isOffline = useIsOffline();

  const isSent = Boolean(message.sentAt);
  const pendingLabel = t(isOffline ? 'status.waiting' : 'status.sending');

  return (
    <Row gap="xs">
      <Icon icon={isSent ? Check : Clock} size={13} color="textSecondary" />
      <Text variant="caption">
        {isSent ? t('status.sent', { time: formatTime(message.sentAt) }) : pendingLabel}
      </Text>
    </Row>
  );
}

function Refusal({ message, onEdit, onDiscard }) {
  const { t } = useTranslation('chat');

  return (
    <>
      <Text role="alert" variant="caption" color="danger" align="right">
        {message.refusalMessage}
      </Text>
      <Row>
        <Button
          label={t('common:actions.delete')}
          variant="secondary"
          size="small"
          onPress={() => onDiscard(message)}
        />
        {onEdit && (
          <Button
            label={t('actions.edit')}
            variant="inverse"
            size="small"
            onPress={() => onEdit(message)}
          />
        )}
      </Row>
    </>
  );
}

export function OwnMessage({ message, onEdit, onDiscard }) {
  const styles = useBubbleStyles();

  const isRefused = Boolean(message.refusalMessage);

  return (
    <Column gap="xs" align="flex-end">
      <View
        style={[
          styles.bubble,
          isRefused ? styles.failed : styles.own,
          message.endsGroup && styles.ownTail,
        ]}
      >
        <Text color={isRefused ? 'text' : 'onFill'} selectable>
          {message.text}
        </Text>
      </View>
      {isRefused && <Refusal message={message} onEdit={onEdit} onDiscard={onDiscard} />}
      {!isRefused && message.endsGroup && <DeliveryStatus message={message} />}
    </Column>
  );
}
