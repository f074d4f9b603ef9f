import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { SearchableOptionList } from '../sheets/SearchableOptionSheet';
import { Sheet } from '../sheets/Sheet';
import { QueryContent } from '../states/QueryContent';
import { RowSkeleton } from '../states/RowSkeleton';

/** A searchable choice among the items of `query`, which `listOptions(items)` turns into options. */
export function RegionSheet({ isVisible, title, query, listOptions, onClose, ...listProps }) {
  const skeleton = (
    <View style={styles.skeleton}>
      <RowSkeleton />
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
});
