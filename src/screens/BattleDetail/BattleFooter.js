import { useNavigation } from '@react-navigation/native';
import Swords from 'lucide-react-native/icons/swords';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRideButton } from '../../components/activities/AddRideButton';
import { isBattleVoid } from '../../components/battles/battleStatus';
import { Button } from '../../components/Button';
import { OnlineButton } from '../../components/OnlineButton';
import { Row } from '../../components/Row';
import { ConfirmWriteSheet } from '../../components/sheets/ConfirmWriteSheet';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { Text } from '../../components/Text';
import { api } from '../../data/api';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useIsOffline } from '../../data/useIsOffline';
import { usePointsBalance } from '../../data/usePointsBalance';
import { useToast } from '../../data/useToast';
import { useWriteWithToast } from '../../data/useWriteWithToast';
import { useFormatters } from '../../i18n/useFormatters';

const WITHDRAWAL_ENDPOINTS = {
  decline: api.endpoints.declineBattle,
  cancel: api.endpoints.cancelBattle,
};

/** @param {{action: 'decline'|'cancel'}} props */
function WithdrawButton({ battle, action }) {
  const { t } = useTranslation('battles');
  const { haptics } = usePlatformAdapters();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t(`${action}.action`)}
        variant="secondary"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
        isFlexible
      />
      {isConfirming && (
        <ConfirmWriteSheet
          endpoint={WITHDRAWAL_ENDPOINTS[action]}
          args={{ id: battle.id }}
          title={t(`${action}.title`)}
          message={t(`${action}.message`)}
          confirmLabel={t(`${action}.confirm`)}
          cancelLabel={t('keepInvitation')}
          successMessage={t(`${action}.done`)}
          isDestructive
          onSuccess={haptics.triggerSuccess}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function getPendingHintKey({ canAccept, canCancel, shortfall }) {
  if (canCancel) {
    return 'cancel.hint';
  }
  if (canAccept) {
    return 'accept.hint';
  }
  return shortfall > 0 ? 'accept.shortfall' : 'accept.notFriends';
}

function PendingActions({ battle }) {
  const { t } = useTranslation('battles');
  const { formatPoints } = useFormatters();
  const balance = usePointsBalance();
  const offlineReason = useOfflineReason();
  const { haptics } = usePlatformAdapters();
  const { showToast } = useToast();
  const [acceptBattle, { isLoading }] = useWriteWithToast(api.endpoints.acceptBattle, {
    onSuccess: () => {
      haptics.triggerSuccess();
      showToast(t('accept.done'));
    },
  });

  const hint = t(getPendingHintKey(battle), {
    stake: formatPoints(battle.stake),
    balance: formatPoints(balance),
    shortfall: formatPoints(battle.shortfall),
  });

  return (
    <>
      <Row>
        <WithdrawButton battle={battle} action={battle.canCancel ? 'cancel' : 'decline'} />
        {battle.canDecline && (
          <Button
            label={t('accept.action')}
            isBusy={isLoading}
            isDisabled={!battle.canAccept || Boolean(offlineReason)}
            onPress={() => acceptBattle({ id: battle.id })}
            isFlexible
          />
        )}
      </Row>
      <Text
        variant="secondary"
        color={battle.shortfall > 0 ? 'warning' : 'textSecondary'}
        align="center"
      >
        {offlineReason ?? hint}
      </Text>
    </>
  );
}

export function BattleFooter({ battle }) {
  const { t } = useTranslation('battles');
  const navigation = useNavigation();

  if (battle.status === 'pending') {
    return <PendingActions battle={battle} />;
  }
  if (battle.status === 'active') {
    return <AddRideButton isRecordedOnly={battle.isRecordedOnly} />;
  }
  return (
    <OnlineButton
      label={t(isBattleVoid(battle) ? 'detail.inviteAgain' : 'detail.rematch')}
      icon={Swords}
      onPress={() => navigation.navigate('NewBattle', { rematchBattleId: battle.id })}
    />
  );
}
