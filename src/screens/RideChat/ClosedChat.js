import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { FactLine } from '../../components/FactLine';
import { Notice } from '../../components/Notice';
import { UnsentTextCard } from '../../components/rides/UnsentTextCard';
import { Row } from '../../components/Row';
import { StackScreen } from '../../components/screen/StackScreen';
import { PagedList } from '../../components/states/PagedList';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { Text } from '../../components/Text';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { useProfile } from '../../data/useSession';
import { useFormatters } from '../../i18n/useFormatters';
import { MessageActions } from './MessageActions';

function MessageCard({ message, onSelect }) {
  const profile = useProfile();
  const { formatDateTime } = useFormatters();

  const { senderId, senderName, senderPhotoId, text, sentAt } = message;

  return (
    <Card onPress={senderId === profile.id ? undefined : () => onSelect(message)}>
      <Row gap="md" align="flex-start">
        <Avatar name={senderName} userId={senderId} photoId={senderPhotoId} />
        <Column gap="none" isFlexible>
          <FactLine variant="caption" facts={[senderName, formatDateTime(sentAt)]} />
          <Text>{text}</Text>
        </Column>
      </Row>
    </Card>
  );
}

/** The messages, newest first, from before a block with the organiser closed the chat. */
export function ClosedChat({ rideId }) {
  const { t } = useTranslation('friends', { keyPrefix: 'closedChat' });
  const query = usePagedQuery(api.endpoints.listChatMessages, { id: rideId });
  const [selectedMessage, setSelectedMessage] = useState(null);

  return (
    <StackScreen title={t('title')} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <>
            <Notice tone="neutral" message={t('explanation')} />
            <UnsentTextCard rideId={rideId} />
          </>
        }
        renderItem={({ item }) => <MessageCard message={item} onSelect={setSelectedMessage} />}
        skeleton={<RowSkeleton isSeparated />}
      />
      {selectedMessage && (
        <MessageActions message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      )}
    </StackScreen>
  );
}
