import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { PillRow } from '../PillRow';

export function BringCard({ items }) {
  const { t } = useTranslation('ridePlan');

  if (items.length === 0) {
    return null;
  }
  return (
    <Card title={t('bring.title')}>
      <PillRow pills={items.map(item => ({ label: t(`bring.items.${item}`) }))} />
    </Card>
  );
}
