import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/dimensions';
import { Card } from './Card';
import { Column } from './Column';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

/** A card of rows, with a divider between each pair. */
export function RowGroup({ title, footnote, children }) {
  return (
    <Column>
      {Boolean(title) && <SectionHeader title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {Boolean(footnote) && <Text variant="secondary">{footnote}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.lg },
});
