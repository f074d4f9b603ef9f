import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/screen/StackScreen';
import { useScrollViewProps } from '../../components/screen/useScrollViewProps';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import packages from './generated/licenses.json';

function PackageList({ onSelect }) {
  return (
    <FlatList
      {...useScrollViewProps({})}
      data={packages}
      keyExtractor={({ name }) => name}
      initialNumToRender={14}
      renderItem={({ item }) => (
        <RowGroup>
          <ListRow title={item.name} subtitle={item.license} onPress={() => onSelect(item)} />
        </RowGroup>
      )}
    />
  );
}

/** `npm run generate:licenses` writes the list. */
export function LicensesScreen() {
  const { t } = useTranslation('account');
  const [selectedPackage, setSelectedPackage] = useState(null);

  return (
    <StackScreen title={t('licenses.title')} isScrollable={false}>
      <PackageList onSelect={setSelectedPackage} />
      {selectedPackage && (
        <Sheet isVisible title={selectedPackage.name} onClose={() => setSelectedPackage(null)}>
          <Text variant="label">{selectedPackage.license}</Text>
          <Text variant="secondary" selectable>
            {selectedPackage.paragraphs.join('\n\n')}
          </Text>
        </Sheet>
      )}
    </StackScreen>
  );
}
