import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';

/** Lists what is set in ExtrasStep, and opens it. */
export function ExtrasRow({ wizard: { values, openStep } }) {
  const { t } = useTranslation('wizard');

  const facts = [
    values.isWeekly && t('weekly:chip'),
    ...values.tags.map(tag => t(`ridePlan:tags.${tag}`)),
    values.bring.length > 0 && t('extras.bringCount', { count: values.bring.length }),
    values.weatherCallLeadMinutes && t('rideDay:weather.title'),
  ].filter(Boolean);

  return (
    <ListRow
      icon={Tags}
      title={t('extras.label')}
      facts={facts.length > 0 ? facts : [t('extras.hint')]}
      onPress={() => openStep('extras')}
    />
  );
}
