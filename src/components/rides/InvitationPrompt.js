import { useTranslation } from 'react-i18next';
import { Avatar } from '../Avatar';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { Text } from '../Text';
import { InvitationButtons } from './InvitationButtons';

/** The last rows of a card: who invited the rider, Decline and Join. */
export function InvitationPrompt({ ride, ...joinHandlers }) {
  const { t } = useTranslation('rides');

  return (
    <>
      <Divider />
      <Row>
        <Avatar
          name={ride.organiserName}
          userId={ride.organiserId}
          photoId={ride.participants[0]?.photoId}
          size={26}
        />
        <Column isFlexible>
          <Text variant="label">{t('invitation.title', { name: ride.organiserName })}</Text>
        </Column>
      </Row>
      <InvitationButtons ride={ride} size="small" {...joinHandlers} />
    </>
  );
}
