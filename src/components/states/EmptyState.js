import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Column';
import { HeroCard } from '../HeroCard';
import { Text } from '../Text';
import { Illustration } from './Illustration';

function CenteredColumn({ media, children }) {
  return (
    <Column gap="xl" style={styles.centered}>
      {media}
      {children}
    </Column>
  );
}

function MediaCard({ media, children }) {
  return (
    <Card>
      {media}
      {children}
    </Card>
  );
}

const LAYOUTS = {
  plain: { Container: CenteredColumn, titleVariant: 'subheading', align: 'center', size: 'large' },
  card: { Container: MediaCard, titleVariant: 'cardTitle', align: 'center', size: 'small' },
  hero: { Container: HeroCard, titleVariant: 'heading', align: 'left', size: 'banner' },
};

/** `action` and `secondaryAction` are Button props. */
export function EmptyState({
  illustration = 'route',
  title,
  message,
  action,
  secondaryAction,
  variant = 'plain',
}) {
  const { Container, titleVariant, align, size } = LAYOUTS[variant];

  return (
    <Container media={<Illustration name={illustration} size={size} />}>
      <Column gap="sm">
        <Text variant={titleVariant} role="heading" align={align}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align={align}>
            {message}
          </Text>
        )}
      </Column>
      {action && (
        <Column>
          <Button {...action} />
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </Column>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
});
