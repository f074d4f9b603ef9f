import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NoPointsState } from '../../components/battles/NoPointsState';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/screen/StackScreen';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { api } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { usePointsBalance } from '../../data/usePointsBalance';
import { useProfile } from '../../data/useSession';
import { useWrite } from '../../data/useWrite';
import { createBattleSchema, createDefaultValues } from './battleForm';
import { OpponentField } from './OpponentField';
import { PeriodFields } from './PeriodFields';
import { StakeFields } from './StakeFields';
import { WinRankingPreview } from './WinRankingPreview';

/** Ignores refetched balances once the battle is sent, because they may already exclude its stake. */
function useBalanceBeforeStake(write) {
  const currentBalance = usePointsBalance();
  const [balance, setBalance] = useState(currentBalance);

  const isSent = write.isLoading || write.isSuccess || write.needsRetry;
  if (!isSent && balance !== currentBalance) {
    setBalance(currentBalance);
  }
  return balance;
}

export function NewBattleForm({ friends, opponentId, previousBattle }) {
  const { t } = useTranslation('battles');
  const { timeZone } = useProfile();
  const { haptics } = usePlatformAdapters();
  const [createBattle, write] = useWrite(api.endpoints.createBattle, { onSuccess: handleCreated });
  const balance = useBalanceBeforeStake(write);
  const form = useForm({
    resolver: zodResolver(createBattleSchema({ balance, timeZone })),
    defaultValues: createDefaultValues({ opponentId, previousBattle, balance, timeZone }),
    mode: 'onChange',
  });
  const { control } = form;
  const { field: metricField } = useController({ control, name: 'metric' });
  const { field: recordedOnlyField } = useController({ control, name: 'isRecordedOnly' });
  const { discardSheet, leaveScreen } = useDiscardConfirmation(form.formState.isDirty);

  // Repeated in the footer, because the opponent's field may have scrolled out of view.
  const opponentError = form.formState.errors.opponentId?.message;
  const metricOptions = FIELD_LIMITS.createBattle.metric.enum.map(value => ({
    value,
    label: t(`metrics.${value}`),
  }));

  function handleCreated(battle) {
    haptics.triggerSuccess();
    leaveScreen(StackActions.replace('BattleDetail', { battleId: battle.id }));
  }

  if (balance === 0) {
    return (
      <StackScreen title={t('new.title')} overlay={discardSheet}>
        <NoPointsState title={t('new.noPointsTitle')} />
      </StackScreen>
    );
  }
  return (
    <FormScreen
      title={t(previousBattle ? 'detail.rematch' : 'new.title')}
      overlay={discardSheet}
      write={write}
      submitLabel={t('new.send')}
      disabledReason={opponentError}
      onSubmit={form.handleSubmit(body => createBattle({ body }))}
    >
      <OpponentField control={control} friends={friends} />
      <WinRankingPreview control={control} timeZone={timeZone} />
      <Field label={t('new.metric')}>
        <SegmentedControl
          options={metricOptions}
          value={metricField.value}
          onChange={metricField.onChange}
        />
      </Field>
      <PeriodFields form={form} timeZone={timeZone} />
      <StakeFields control={control} balance={balance} />
      <RowGroup>
        <SwitchRow
          title={t('terms.recordedOnly')}
          subtitle={t('new.recordedOnlyHint')}
          value={recordedOnlyField.value}
          onChange={recordedOnlyField.onChange}
        />
      </RowGroup>
    </FormScreen>
  );
}
