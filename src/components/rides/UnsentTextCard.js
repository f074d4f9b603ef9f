import { useTranslation } from 'react-i18next';
import { useChatDraft } from '../../data/chat/useChatDraft';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';
import { TextAction } from '../TextAction';

/** The draft of a chat in which the rider can no longer write, for copying or deleting. */
export function UnsentTextCard({ rideId, numberOfLines }) {
  const { t } = useTranslation('chat');
  const [draft, setDraft] = useChatDraft(rideId);

  if (!draft.trim()) {
    return null;
  }
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="label" color="warning">
          {t('unsentTitle')}
        </Text>
        <TextAction label={t('common:actions.delete')} onPress={() => setDraft('')} />
      </Row>
      <Text selectable numberOfLines={numberOfLines}>
        {draft}
      </Text>
    </Card>
  );
}
