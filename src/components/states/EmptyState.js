import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Column';
import { HeroCard } from '../HeroCard';
import { Text } from '../Text';
import { Illustration } from './Illustration';

function CenteredColumn({ children }) {
  return (
    <Column gap="xl" style={styles.centered}>
      {children}
    </Column>
  );
}

const LAYOUTS = {
  plain: {
    Container: CenteredColumn,
    titleVariant: 'subheading',
    align: 'center',
    drawingWidth: 270,
  },
  card: { Container: Card, titleVariant: 'cardTitle', align: 'center', drawingWidth: 230 },
  hero: { Container: HeroCard, titleVariant: 'heading', align: 'left' },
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
  const { Container, titleVariant, align, drawingWidth } = LAYOUTS[variant];

  return (
    <Container>
      <Illustration name={illustration} maxWidth={drawingWidth} />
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
