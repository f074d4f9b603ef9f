import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { HexagonBadge } from '../../components/HexagonBadge';
import { OnlineButton } from '../../components/OnlineButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { api } from '../../data/api';
import { useNotificationPermission } from '../../data/notifications/useNotificationPermission';
import { useWriteWithToast } from '../../data/useWriteWithToast';

/** Requests or withdraws the rider's seat alert on a full ride. */
export function SeatAlertCard({ ride: { id, hasSeatAlert } }) {
  const { t } = useTranslation('rides');
  const { requestPermissionOnce } = useNotificationPermission();
  const [toggleAlert, { isLoading }] = useWriteWithToast(
    hasSeatAlert ? api.endpoints.withdrawSeatAlert : api.endpoints.requestSeatAlert,
    { onSuccess: () => !hasSeatAlert && requestPermissionOnce() },
  );

  const context = hasSeatAlert ? 'waiting' : undefined;

  return (
    <Card>
      <Row gap="md">
        <HexagonBadge
          icon={hasSeatAlert ? BellRing : Bell}
          tone={hasSeatAlert ? 'success' : 'accent'}
          size={44}
        />
        <Column gap="none" isFlexible aria-live="polite">
          <Text variant="cardTitle">{t('seatAlert.title', { context })}</Text>
          <Text variant="secondary">{t('seatAlert.message', { context })}</Text>
        </Column>
      </Row>
      <OnlineButton
        label={t('seatAlert.action', { context })}
        variant={hasSeatAlert ? 'secondary' : 'primary'}
        size="small"
        isBusy={isLoading}
        onPress={() => toggleAlert({ id })}
      />
    </Card>
  );
}
