import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useActivityQueue } from '../../data/activityQueue';
import { useAccountValue } from '../../data/useAccountValue';
import { useSession } from '../../data/useSession';

/** Asks for confirmation when signing out would erase data that only this phone has. */
export function SignOutRow() {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const unsyncedCount = useActivityQueue().entries.length;
  const [rideDraft] = useAccountValue('rideDraft');
  const [chatDrafts] = useAccountValue('chatDrafts');
  const [chatOutbox] = useAccountValue('chatOutbox');
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  const unsentCount = chatDrafts.length + chatOutbox.length;
  const hasLocalData = unsyncedCount > 0 || unsentCount > 0 || rideDraft !== null;

  function startSignOut() {
    setIsConfirming(false);
    setIsSigningOut(true);
    signOut();
  }

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('signOut.action')}
        hasChevron={false}
        isBusy={isSigningOut}
        onPress={hasLocalData ? () => setIsConfirming(true) : startSignOut}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        isDestructive
        onConfirm={startSignOut}
        onClose={() => setIsConfirming(false)}
      >
        {unsyncedCount > 0 && (
          <Notice tone="warning" message={t('signOut.unsynced', { count: unsyncedCount })} />
        )}
        {unsentCount > 0 && (
          <Notice tone="warning" message={t('chat:unsentCount', { count: unsentCount })} />
        )}
        {rideDraft && <Notice tone="warning" message={t('signOut.draft')} />}
      </ConfirmSheet>
    </>
  );
}
