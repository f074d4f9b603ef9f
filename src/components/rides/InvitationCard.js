import { InvitationPrompt } from './InvitationPrompt';
import { RideCard } from './RideCard';

export function InvitationCard({ ride, onJoined }) {
  return (
    <RideCard ride={ride}>
      <InvitationPrompt ride={ride} onJoined={onJoined} />
    </RideCard>
  );
}
