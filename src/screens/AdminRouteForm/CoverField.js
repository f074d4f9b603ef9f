import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { RouteCover } from '../../components/covers/RouteCover';
import { PickerField } from '../../components/form/PickerField';
import { SelectionMark } from '../../components/SelectionMark';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../theme/dimensions';
import { LIMITS } from './routeForm';

function CoverOption({ cover, isSelected, onPress }) {
  const { t } = useTranslation('routes');

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <RouteCover cover={cover} style={styles.cover} />
      <Text variant="label">{t(`covers.${cover}`)}</Text>
      {isSelected && (
        <View style={styles.mark}>
          <SelectionMark isSelected />
        </View>
      )}
    </Touchable>
  );
}

/** Until a cover is chosen, the server gives a new route the general one of its scenery. */
export function CoverField({ control }) {
  const { t } = useTranslation('routes');
  const { field } = useController({ control, name: 'cover' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectCover(cover) {
    field.onChange(cover);
    setIsSheetVisible(false);
  }

  return (
    <>
      <PickerField
        label={t('form.cover')}
        valueText={field.value && t(`covers.${field.value}`)}
        placeholder={t('form.defaultCover')}
        onPress={() => setIsSheetVisible(true)}
      />
      {field.value && <RouteCover cover={field.value} style={styles.cover} />}
      <Sheet
        isVisible={isSheetVisible}
        title={t('form.cover')}
        isFullHeight
        isScrollable={false}
        onClose={() => setIsSheetVisible(false)}
      >
        <FlatList
          data={LIMITS.cover.enum}
          numColumns={2}
          initialNumToRender={5}
          keyExtractor={cover => cover}
          contentContainerStyle={styles.grid}
          renderItem={({ item: cover }) => (
            <CoverOption
              cover={cover}
              isSelected={cover === field.value}
              onPress={() => selectCover(cover)}
            />
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.sm },
  option: { width: '50%', gap: spacing.xs, padding: spacing.sm },
  cover: { aspectRatio: 390 / 220, borderRadius: radii.thumbnail },
  mark: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
