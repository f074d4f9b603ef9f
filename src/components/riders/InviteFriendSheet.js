import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useProfile } from '../../data/useSession';
import { useToast } from '../../data/useToast';
import { Button } from '../Button';
import { Column } from '../Column';
import { HeroCard } from '../HeroCard';
import { QrCode } from '../QrCode';
import { runAfterClosing } from '../sheets/runAfterClosing';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';

const QR_CODE_SIZE = 216;

/** A link to the rider's own page, to scan or to send. */
export function InviteFriendSheet({ isVisible, onClose }) {
  const { t } = useTranslation('sharing');
  const { configuration, share } = usePlatformAdapters();
  const { showErrorToast } = useToast();
  const profile = useProfile();

  const url = `${configuration.publicUrl}/riders/${profile.id}`;

  function shareLink() {
    share.shareText({ message: t('invitation.message', { url }) }).catch(showErrorToast);
  }

  const footer = (
    <Button
      icon={Share}
      label={t('invitation.share')}
      onPress={() => runAfterClosing(onClose, shareLink)}
    />
  );
  return (
    <Sheet isVisible={isVisible} title={t('invitation.title')} footer={footer} onClose={onClose}>
      <HeroCard>
        <Column align="center">
          <QrCode text={url} label={t('invitation.codeLabel')} size={QR_CODE_SIZE} />
          <Text variant="cardTitle" align="center">
            {profile.displayName}
          </Text>
        </Column>
      </HeroCard>
      <Text color="textSecondary" align="center">
        {t('invitation.hint')}
      </Text>
    </Sheet>
  );
}
