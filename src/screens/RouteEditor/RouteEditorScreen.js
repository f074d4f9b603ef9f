import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteEditor } from '../../components/routeEditor/RouteEditor';
import { RouteModeTabs } from '../../components/routeEditor/RouteModeTabs';
import { RouteSubmitButton } from '../../components/routeEditor/RouteSubmitButton';
import { useRouteEditor } from '../../components/routeEditor/useRouteEditor';
import { isSourceComplete } from '../../components/routeEditor/useRoutePreview';
import { StackScreen } from '../../components/screen/StackScreen';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { useToast } from '../../data/useToast';
import { SaveRouteSheet } from './SaveRouteSheet';

export function RouteEditorScreen() {
  const { t } = useTranslation('routeEditor');
  const { showToast } = useToast();
  const editor = useRouteEditor();
  const [isNaming, setIsNaming] = useState(false);
  const { discardSheet, leaveScreen } = useDiscardConfirmation(
    Object.values(editor.sources).some(isSourceComplete),
  );

  function handleSaved(route) {
    setIsNaming(false);
    showToast(t('routes:edit.saved'));
    leaveScreen(StackActions.replace('RouteDetail', { routeId: route.id }));
  }

  const footer = (
    <RouteSubmitButton
      editor={editor}
      label={t('save.action')}
      isDisabled={!editor.preview.data}

      onPress={() => setIsNaming(true)}
    />
  );
  return (
    <StackScreen
      title={t('newRoute')}
      toolbar={<RouteModeTabs editor={editor} />}
      footer={footer}
      isScrollable={false}
    >
      <RouteEditor editor={editor} />
      <SaveRouteSheet
        isVisible={isNaming}
        source={editor.source}
        onSaved={handleSaved}
        onClose={() => setIsNaming(false)}
      />
      {discardSheet}
    </StackScreen>
  );
}
