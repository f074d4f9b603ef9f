import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/screen/StackScreen';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { SwitchRow } from '../../components/SwitchRow';
import { api } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useProfile } from '../../data/useSession';
import { useWrite } from '../../data/useWrite';
import { createBattleSchema, createDefaultValues } from './battleForm';
import { OpponentField } from './OpponentField';
import { PeriodFields } from './PeriodFields';
import { StakeFields } from './StakeFields';

export function NewBattleForm({ friends, balance, opponentId, previousBattle }) {
  const { t } = useTranslation('battles');
  const navigation = useNavigation();
  const { timeZone } = useProfile();
  const { haptics } = usePlatformAdapters();
  const offlineReason = useOfflineReason();
  const form = useForm({
    resolver: zodResolver(createBattleSchema({ balance, timeZone })),
    defaultValues: createDefaultValues({ opponentId, previousBattle, balance, timeZone }),
    mode: 'onChange',
  });
  const { control } = form;
  const { field: metricField } = useController({ control, name: 'metric' });
  const { field: recordedOnlyField } = useController({ control, name: 'isRecordedOnly' });
  const { discardSheet, allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const [createBattle, { isLoading, error }] = useWrite(api.endpoints.createBattle, {
    showsErrorToast: false,
    onSuccess: handleCreated,
  });

  // Repeated in the footer, because the opponent's field may have scrolled out of view.
  const opponentError = form.formState.errors.opponentId?.message;
  const metricOptions = FIELD_LIMITS.createBattle.metric.enum.map(value => ({
    value,
    label: t(`metrics.${value}`),
  }));

  function handleCreated(battle) {
    haptics.triggerSuccess();
    if (navigation.isFocused()) {
      allowLeaving();
      navigation.replace('BattleDetail', { battleId: battle.id });
    }
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('new.send')}
        isBusy={isLoading}
        disabledReason={offlineReason ?? opponentError}
        onPress={form.handleSubmit(body => createBattle({ body }))}
      />
    </>
  );
  return (
    <StackScreen title={t(previousBattle ? 'detail.rematch' : 'new.title')} footer={footer}>
      <OpponentField control={control} friends={friends} />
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
      {discardSheet}
    </StackScreen>
  );
}
