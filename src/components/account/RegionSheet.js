import { SearchableOptionList } from '../sheets/SearchableOptionSheet';
import { Sheet } from '../sheets/Sheet';
import { QueryContent } from '../states/QueryContent';
import { RowSkeleton } from '../states/RowSkeleton';

/** A searchable choice among the items of `query`, which `listOptions(items)` turns into options. */
export function RegionSheet({ isVisible, title, query, listOptions, onClose, ...listProps }) {
  return (
    <Sheet isVisible={isVisible} title={title} isScrollable={false} isFullHeight onClose={onClose}>
      <QueryContent query={query} skeleton={<RowSkeleton />}>
        {({ items }) => (
          <SearchableOptionList options={listOptions(items)} onClose={onClose} {...listProps} />
        )}
      </QueryContent>
    </Sheet>
  );
}
