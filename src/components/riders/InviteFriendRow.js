import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ListRow';
import { InviteFriendSheet } from './InviteFriendSheet';

export function InviteFriendRow({ subtitle }) {
  const { t } = useTranslation('sharing');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon={QrCode}
        title={t('invitation.title')}
        subtitle={subtitle}
        onPress={() => setIsSheetVisible(true)}
      />
      <InviteFriendSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
