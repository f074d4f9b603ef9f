import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteActivitySheet } from '../../components/activities/DeleteActivitySheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { SwitchRow } from '../../components/SwitchRow';
import { api } from '../../data/api';
import { useWriteWithToast } from '../../data/useWriteWithToast';

export function ActivityOptions({ activity }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [updateActivity, update] = useWriteWithToast(api.endpoints.updateActivity, {
    record: activity,
  });

  const { isExcludedFromMatching } = update.isLoading ? update.originalArgs.body : activity;
  const { exclusionReason } = activity;
  const isLeftOutByDefault = exclusionReason && exclusionReason !== 'rider_choice';
  const footnoteKey = isLeftOutByDefault
    ? `leftOut.explanations.${exclusionReason}`
    : 'detail.leaveOutHint';

  function handleExclusionChange(isExcluded) {
    updateActivity({ id: activity.id, body: { isExcludedFromMatching: isExcluded } });
  }

  return (
    <>
      <RowGroup footnote={t('detail.leaveOutFootnote', { explanation: t(footnoteKey) })}>
        <SwitchRow
          icon={EyeOff}
          title={t('detail.leaveOut')}
          subtitle={offlineReason}
          value={isExcludedFromMatching}
          isDisabled={Boolean(offlineReason) || update.isLoading}
          onChange={handleExclusionChange}
        />
      </RowGroup>
      <RowGroup>
        {activity.source === 'manual' && (
          <ListRow
            icon={PencilLine}
            title={t('manual.editTitle')}
            onPress={() => navigation.navigate('ManualActivity', { activityId: activity.id })}
          />
        )}
        <ListRow
          icon={Trash}
          title={t('detail.delete')}
          isDestructive
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
      {isConfirmingDeletion && (
        <DeleteActivitySheet
          activity={activity}

          onClose={() => setIsConfirmingDeletion(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </>
  );
}
