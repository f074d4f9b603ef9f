import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { SearchableOptionSheet } from '../../components/sheets/SearchableOptionSheet';
import { Text } from '../../components/Text';
import { TextAction } from '../../components/TextAction';
import { createThemedStyles } from '../../theme/createThemedStyles';

const MAX_FRIEND_COUNT_WITHOUT_SEARCH = 4;

function FriendOption({ friend, isSelected, onPress }) {
  const styles = useStyles();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Avatar name={friend.displayName} userId={friend.userId} photoId={friend.photoId} />
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'accent' : 'text'}
        align="center"
        numberOfLines={2}
        style={styles.name}
      >
        {friend.displayName}
      </Text>
    </Card>
  );
}

export function OpponentField({ control, friends }) {
  const { t } = useTranslation('battles');
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'opponentId' });
  // A preselected or searched friend is listed first, inside the viewport.
  const [firstFriendId, setFirstFriendId] = useState(field.value);
  const [isSearching, setIsSearching] = useState(false);

  const orderedFriends = [
    ...friends.filter(friend => friend.userId === firstFriendId),
    ...friends.filter(friend => friend.userId !== firstFriendId),
  ];

  function handleSearchResult(userId) {
    setFirstFriendId(userId);
    field.onChange(userId);
  }

  const searchAction = friends.length > MAX_FRIEND_COUNT_WITHOUT_SEARCH && (
    <TextAction label={t('common:actions.search')} onPress={() => setIsSearching(true)} />
  );
  return (
    <Field label={t('new.opponent')} counter={searchAction} error={fieldState.error?.message}>
      <FlatList
        key={firstFriendId}
        horizontal
        role="radiogroup"
        data={orderedFriends}
        keyExtractor={friend => friend.userId}
        renderItem={({ item }) => (
          <FriendOption
            friend={item}
            isSelected={item.userId === field.value}
            onPress={() => field.onChange(item.userId)}
          />
        )}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
      <SearchableOptionSheet
        isVisible={isSearching}
        title={t('new.opponent')}
        options={friends.map(friend => ({ value: friend.userId, label: friend.displayName }))}
        value={field.value}
        onSelect={handleSearchResult}
        onClose={() => setIsSearching(false)}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  list: { marginHorizontal: -spacing.gutter },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  option: {
    width: 96,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  name: { alignSelf: 'stretch' },
}));
