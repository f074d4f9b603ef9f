import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useReportSheetProps } from '../../components/moderation/useReportSheetProps';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';

export function MessageActions({ message, onClose }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const [isReporting, setIsReporting] = useState(false);
  const reportSheetProps = useReportSheetProps({
    subjectType: 'message',
    subjectId: message.id,
    onSent: onClose,
  });

  function openSenderPage() {
    onClose();
    navigation.navigate('Rider', { userId: message.senderId });
  }

  // Both branches return a Sheet at the root, so that React keeps one modal mounted.
  if (isReporting) {
    return <Sheet isVisible onClose={() => setIsReporting(false)} {...reportSheetProps} />;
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
          onPress={() => setIsReporting(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
