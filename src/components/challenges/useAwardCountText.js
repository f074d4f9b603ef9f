import { useTranslation } from 'react-i18next';

export function useAwardCountText({ awardCount, isAwardCountCapped }) {
  const { t } = useTranslation('challenges');
  return isAwardCountCapped
    ? t('admin.cappedAwardCount', { minimum: awardCount })
    : t('admin.awardCount', { count: awardCount });
}
