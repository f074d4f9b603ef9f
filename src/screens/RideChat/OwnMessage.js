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

  const isSent = message.status === 'sent';

  return (
    <Row gap="xs">
      <Icon icon={isSent ? Check : Clock} size={13} color="textSecondary" />
      <Text variant="caption">
        {isSent ? t('status.sent', { time: formatTime(message.sentAt) }) : t('status.sending')}
      </Text>
    </Row>
  );
}

function DeliveryFailure({ message, onRetry, onDiscard }) {
  const { t } = useTranslation('chat');
  const isOffline = useIsOffline();

  return (
    <>
      <Text role="alert" variant="caption" color="danger" align="right">
        {message.errorMessage ?? t('status.failed')}
      </Text>
      <Row>
        <Button
          label={t('common:actions.delete')}
          variant="secondary"
          size="small"
          onPress={() => onDiscard(message)}
        />
        {onRetry && (
          <Button
            label={t('common:actions.retry')}
            variant="inverse"
            size="small"
            isDisabled={isOffline}
            onPress={() => onRetry(message)}
          />
        )}
      </Row>
    </>
  );
}

export function OwnMessage({ message, onRetry, onDiscard }) {
  const styles = useBubbleStyles();

  const hasFailed = message.status === 'failed';

  return (
    <Column gap="xs" align="flex-end">
      <View
        style={[
          styles.bubble,
          hasFailed ? styles.failed : styles.own,
          message.endsGroup && styles.ownTail,
        ]}
      >
        <Text color={hasFailed ? 'text' : 'onFill'} selectable>
          {message.text}
        </Text>
      </View>
      {hasFailed && <DeliveryFailure message={message} onRetry={onRetry} onDiscard={onDiscard} />}
      {!hasFailed && message.endsGroup && <DeliveryStatus message={message} />}
    </Column>
  );
}
