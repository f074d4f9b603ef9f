import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { SectionHeader } from '../../components/SectionHeader';

/** A titled group of cards. Renders nothing without children. */
export function HomeSection({ title, onSeeAll, children }) {
  const { t } = useTranslation();

  if (Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <Column>
      <SectionHeader
        title={title}
        action={onSeeAll && { label: t('actions.seeAll'), onPress: onSeeAll }}
      />
      {children}
    </Column>
  );
}
