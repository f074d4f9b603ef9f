import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';

export function MessageActions({ message, onClose }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const [isReporting, setIsReporting] = useState(false);

  function openSenderPage() {
    onClose();
    navigation.navigate('Rider', { userId: message.senderId });
  }

  return (
    <>
      <Sheet isVisible={!isReporting} title={message.senderName} onClose={onClose}>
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
      <ReportSheet
        isVisible={isReporting}
        subjectType="message"
        subjectId={message.id}
        onClose={() => setIsReporting(false)}
        onSent={onClose}
      />
    </>
  );
}
