import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useBlockSheetProps } from '../../components/moderation/useBlockSheetProps';
import { useReportSheetProps } from '../../components/moderation/useReportSheetProps';
import { RowGroup } from '../../components/RowGroup';
import { ConfirmWriteSheet } from '../../components/sheets/ConfirmWriteSheet';
import { runAfterClosing } from '../../components/sheets/runAfterClosing';
import { Sheet } from '../../components/sheets/Sheet';
import { api } from '../../data/api';

function RemoveFriendSheet({ rider: { friendshipId, displayName: name }, onClose }) {
  const { t } = useTranslation('friends', { keyPrefix: 'remove' });

  return (
    <ConfirmWriteSheet
      endpoint={api.endpoints.removeFriend}
      args={{ id: friendshipId }}
      title={t('title', { name })}
      message={t('message')}
      confirmLabel={t('confirm')}
      successMessage={t('done', { name })}
      isDestructive
      onClose={onClose}
    />
  );
}

/** `rider` needs only a `userId`. */
export function RiderActionMenu({ rider }) {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const subject = {
    subjectType: 'rider',
    subjectId: rider.userId,
    otherSubjectTypes: [rider.photoId && 'photo', rider.introduction && 'introduction'].filter(
      Boolean,
    ),
  };
  const reportSheetProps = useReportSheetProps({ ...subject, onSent: closeSheet });
  const blockSheetProps = useBlockSheetProps({
    rider,
    subject,
    onClose: closeSheet,
    onBlocked: () => navigation.goBack(),
  });

  const menu = (
    <RowGroup>
      {rider.relationship === 'friends' && (
        <ListRow
          icon={UserMinus}
          title={t('remove.action')}
          isDestructive
          onPress={() => runAfterClosing(closeSheet, () => setSheetName('remove'))}
        />
      )}
      <ListRow
        icon={Ban}
        title={t('block.action')}
        isDestructive
        onPress={() => setSheetName('block')}
      />
      <ListRow
        icon={Flag}
        title={reportSheetProps.title}
        isDestructive
        onPress={() => setSheetName('report')}
      />
    </RowGroup>
  );
  const sheetProps = {
    menu: { title: rider.displayName ?? t('rider.title'), children: menu },
    block: blockSheetProps,
    report: reportSheetProps,
  }[sheetName];
  return (
    <>
      <IconButton icon={Ellipsis} label={t('rider.menu')} onPress={() => setSheetName('menu')} />
      <Sheet isVisible={Boolean(sheetProps)} onClose={closeSheet} {...sheetProps} />
      {sheetName === 'remove' && <RemoveFriendSheet rider={rider} onClose={closeSheet} />}
    </>
  );
}
