import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ReportRow } from '../../components/moderation/ReportRow';
import { RowGroup } from '../../components/RowGroup';
import { ConfirmWriteSheet } from '../../components/sheets/ConfirmWriteSheet';
import { api } from '../../data/api';

function DestructiveActionRow({ textKey, icon, name, ...sheetProps }) {
  const { t } = useTranslation('friends', { keyPrefix: textKey });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={t('action')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmWriteSheet
          {...sheetProps}
          title={t('title', { name })}
          message={t('message')}
          confirmLabel={t('confirm')}
          successMessage={t('done', { name })}
          isDestructive
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function RiderActionMenu({ rider }) {
  const navigation = useNavigation();

  return (
    <RowGroup>
      {rider.relationship === 'friends' && (
        <DestructiveActionRow
          textKey="remove"
          icon={UserMinus}
          name={rider.displayName}
          endpoint={api.endpoints.removeFriend}
          args={{ id: rider.friendshipId }}
        />
      )}
      <DestructiveActionRow
        textKey="block"
        icon={Ban}
        name={rider.displayName}
        endpoint={api.endpoints.blockRider}
        args={{ id: rider.userId }}
        onSuccess={() => navigation.goBack()}
      />
      <ReportRow subjectType="rider" subjectId={rider.userId} />
    </RowGroup>
  );
}
