import { useNavigation } from '@react-navigation/native';
import { appendBadgeCount } from '../../i18n/appendBadgeCount';
import { CountBadge } from '../CountBadge';
import { ListRow } from '../ListRow';

/** A ListRow that opens the screen `screenName`. */
export function NavigationRow({ screenName, title, badgeCount, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <ListRow
      title={title}
      aria-label={badgeCount > 0 ? appendBadgeCount(title, badgeCount) : undefined}
      badge={<CountBadge count={badgeCount} />}
      onPress={() => navigation.navigate(screenName)}
      {...rowProps}
    />
  );
}
