import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/dimensions';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { useOrganiserFacts } from './useOrganiserFacts';

/** The organiser, and their description of the ride. */
export function LeaderCard({ ride, onPress }) {
  const { t } = useTranslation('rides');
  const facts = useOrganiserFacts(ride.organiserRecord);

  const { organiserId, organiserName, description } = ride;
  const [organiser] = ride.participants;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <Avatar
            name={organiserName}
            userId={organiserId}
            photoId={organiser?.photoId}
            size={sizes.touchTarget}
          />
        }
        title={t('ledBy', { name: organiserName })}
        facts={facts}
        onPress={onPress}
      />
      {Boolean(description) && (
        <Text selectable style={styles.description}>
          {description}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs },
  description: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
