import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { Screen } from './Screen';
import { TabBarBackdrop } from './TabBarBackdrop';

/** `showsMap` keeps the content visible down to the bottom edge. */
export function TabScreen({ title, caption, actions, showsMap = false, ...screenProps }) {
  const titleVariant = useIsCompactWidth() ? 'heading' : 'title';

  const header = (
    <Row style={styles.header}>
      <Column gap="none" isFlexible>
        {Boolean(caption) && <Text variant="caption">{caption}</Text>}
        <Text variant={titleVariant} role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
  return (
    <Screen header={header} overlay={!showsMap && <TabBarBackdrop />} hasTabBar {...screenProps} />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
