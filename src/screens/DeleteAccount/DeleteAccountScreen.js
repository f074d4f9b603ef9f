import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Swords from 'lucide-react-native/icons/swords';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { Column } from '../../components/Column';
import { HexagonBadge } from '../../components/HexagonBadge';
import { ListRow } from '../../components/ListRow';
import { OnlineButton } from '../../components/OnlineButton';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/screen/StackScreen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Text } from '../../components/Text';
import { accountDataErased } from '../../data/accountDataSlice';
import { api } from '../../data/api';
import { useProfile, useSession } from '../../data/useSession';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';

const CONSEQUENCES = [
  { key: 'data', icon: Trash, tone: 'danger' },
  { key: 'rides', icon: CalendarX, tone: 'warning' },
  { key: 'battles', icon: Swords, tone: 'warning' },
  { key: 'history', icon: EyeOff, tone: 'neutral' },
];

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const profile = useProfile();
  const { eraseLocalAccount } = useSession();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAccount, write] = useWrite(api.endpoints.deleteAccount, {
    onSuccess: handleDeleted,
  });

  function handleDeleted() {
    showToast(t('deletion.done'));
    return eraseLocalAccount();
  }

  async function confirmDeletion() {
    const result = await deleteAccount({ skipsInvalidation: true });
    // When the response is lost or a 401 precedes it, only the ended session indicates the
    // deletion.
    if (result.error?.status === 401 || result.error?.name === 'AbortError') {
      dispatch(accountDataErased(profile.id));
    }
  }

  const footer = (
    <OnlineButton
      variant="danger"
      label={t('deletion.action')}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <StackScreen title={t('deletion.title')} footer={footer}>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('deletion.headline')}
        </Text>
        <Text color="textSecondary">{t('deletion.message')}</Text>
      </Column>
      <RowGroup>
        {CONSEQUENCES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            leading={<HexagonBadge icon={icon} tone={tone} size={38} />}
            title={t(`deletion.${key}.title`)}
            subtitle={t(`deletion.${key}.description`)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ExportDataRow />
      </RowGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        isDestructive
        write={write}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </StackScreen>
  );
}
