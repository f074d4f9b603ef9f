import { useTranslation } from 'react-i18next';
import { Column } from '../Column';

/** Presents the skeletons inside it to screen readers as one loading indicator. */
export function SkeletonGroup({ children }) {
  const { t } = useTranslation();

  return (
    <Column accessible aria-busy aria-label={t('loading')}>
      {children}
    </Column>
  );
}
