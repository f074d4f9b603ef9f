import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/**
 * Asks before the screen closes while `hasChanges` is true. Render `discardSheet`, and call
 * `leaveScreen` after a save. `textKey` is the translation key that holds the sheet's title,
 * message, confirm and cancel texts.
 */
export function useDiscardConfirmation(hasChanges, textKey = 'discard') {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function leaveScreen(action = CommonActions.goBack()) {
    isLeavingAllowed.current = true;
    // A save can finish after the rider has left.
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  }

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardSheet = (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.confirm`)}
      cancelLabel={t(`${textKey}.cancel`)}
      isDestructive
      onConfirm={handleDiscard}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, leaveScreen };
}
