import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Card } from '../Card';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { AnnouncementSheet } from './AnnouncementSheet';

/** The pinned announcement of a RideDetail. Pressing it shows all of it. */
export function AnnouncementCard({ ride, numberOfLines }) {
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  const { announcement, organiserName } = ride;

  if (!announcement) {
    return null;
  }
  return (
    <>
      <Card onPress={() => setIsOpen(true)} style={styles.card}>
        <Icon icon={Megaphone} size={19} color="warning" />
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={numberOfLines}>
            {announcement.text}
          </Text>
          <Text variant="secondary">
            {joinFacts([organiserName, formatRelativeTime(announcement.postedAt)])}
          </Text>
        </Column>
      </Card>
      {isOpen && (
        <AnnouncementSheet
          announcement={announcement}
          canReport={!ride.isOrganiser}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ isHero, spacing }) => ({
  card: { flexDirection: 'row', paddingVertical: spacing.md, borderWidth: isHero ? 0 : 1 },
}));
