import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/dimensions';
import { SearchableOptionList } from '../sheets/SearchableOptionSheet';
import { Sheet } from '../sheets/Sheet';
import { QueryContent } from '../states/QueryContent';
import { Skeleton } from '../states/Skeleton';
import { SkeletonGroup } from '../states/SkeletonGroup';

const SKELETON_LABEL_WIDTHS = [120, 84, 150, 100, 132, 92, 112];

/** A searchable choice among the items of `query`, which `listOptions(items)` turns into options. */
export function RegionSheet({ isVisible, title, query, listOptions, onClose, ...listProps }) {
  const skeleton = (
    <View style={styles.skeleton}>
      <SkeletonGroup>
        <Skeleton height={sizes.button} radius={radii.pill} />
        {SKELETON_LABEL_WIDTHS.map(width => (
          <Skeleton key={width} width={width} height={18} style={styles.skeletonLabel} />
        ))}
      </SkeletonGroup>
    </View>
  );
  return (
    <Sheet isVisible={isVisible} title={title} isScrollable={false} isFullHeight onClose={onClose}>
      <QueryContent query={query} skeleton={skeleton}>
        {({ items }) => (
          <SearchableOptionList options={listOptions(items)} onClose={onClose} {...listProps} />
        )}
      </QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
  skeletonLabel: { marginVertical: spacing.md },
});
