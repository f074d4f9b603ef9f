import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useBlockSheetProps } from '../../components/moderation/useBlockSheetProps';
import { useReportSheetProps } from '../../components/moderation/useReportSheetProps';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';

export function MessageActions({ message, onClose }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState('menu');
  const subject = { subjectType: 'message', subjectId: message.id };
  const reportSheetProps = useReportSheetProps({ ...subject, onSent: onClose });
  const blockSheetProps = useBlockSheetProps({
    rider: { userId: message.senderId, displayName: message.senderName },
    subject,
    onClose,
  });

  function openSenderPage() {
    onClose();
    navigation.navigate('Rider', { userId: message.senderId });
  }

  // Every branch returns a Sheet at the root, so that React keeps one modal mounted.
  if (sheetName === 'report') {
    return <Sheet isVisible onClose={() => setSheetName('menu')} {...reportSheetProps} />;
  }
  if (sheetName === 'block') {
    return <Sheet isVisible {...blockSheetProps} />;
  }
  return (
    <Sheet isVisible title={message.senderName} onClose={onClose}>
      <Text selectable color="textSecondary">
        {message.text}
      </Text>
      <RowGroup>
        <ListRow icon={User} title={t('actions.viewRider')} onPress={openSenderPage} />
        <ListRow
          icon={Flag}
          title={t('actions.report')}
          isDestructive
          onPress={() => setSheetName('report')}
        />
        <ListRow
          icon={Ban}
          title={t('friends:block.action')}
          isDestructive
          onPress={() => setSheetName('block')}
        />
      </RowGroup>
    </Sheet>
  );
}
