import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { InviteFriendSheet } from '../../components/riders/InviteFriendSheet';
import { RowGroup } from '../../components/RowGroup';

export function InviteFriendRow() {
  const { t } = useTranslation('sharing');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={QrCode}
          title={t('invitation.title')}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <InviteFriendSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
