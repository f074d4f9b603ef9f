import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { PillRow } from '../PillRow';
import { Text } from '../Text';

export function BringCard({ items }) {
  const { t } = useTranslation('ridePlan');

  if (items.length === 0) {
    return null;
  }
  return (
    <Card>
      <Text variant="overline" role="heading">
        {t('bring.title')}
      </Text>
      <PillRow pills={items.map(item => ({ label: t(`bring.items.${item}`) }))} />
    </Card>
  );
}
