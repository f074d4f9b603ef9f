import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../data/api';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';

const ENDPOINTS = {
  accept: api.endpoints.acceptBattle,
  decline: api.endpoints.declineBattle,
  cancel: api.endpoints.cancelBattle,
};

/** `useWrite` for an answer to a pending battle, whose detail then changes without delay. */
export function useBattleAnswer(action, options) {
  const { t } = useTranslation('battles');
  const dispatch = useDispatch();
  const { haptics } = usePlatformAdapters();
  const { showToast } = useToast();

  function handleSuccess(battle) {
    dispatch(api.util.updateQueryData('getBattle', { id: battle.id }, () => battle));
    haptics.triggerSuccess();
    showToast(t(`${action}.done`));
  }

  return useWrite(ENDPOINTS[action], { ...options, onSuccess: handleSuccess });
}
