import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { SearchField } from '../form/SearchField';
import { EmptyState } from '../states/EmptyState';
import { filterOptions } from './filterOptions';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

export function SearchableOptionList({ options, value = null, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} style={styles.searchField} />
      <FlatList
        data={filterOptions(options, searchText)}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow option={item} selectedValue={value} onSelect={onSelect} onClose={onClose} />
        )}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState illustration="search" title={t('noMatches', { query: searchText })} />
        }
      />
    </>
  );
}

export function SearchableOptionSheet({ isVisible, title, onClose, ...listProps }) {
  return (
    <Sheet isVisible={isVisible} title={title} isScrollable={false} isFullHeight onClose={onClose}>
      <SearchableOptionList onClose={onClose} {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.gutter },
});
