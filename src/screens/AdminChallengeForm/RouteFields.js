import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { FormSelectField } from '../../components/form/FormSelectField';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { useFormatters } from '../../i18n/useFormatters';
import { RewardFields } from './RewardFields';
import { useChallengeRoutes } from './useChallengeRoutes';

export function RouteFields({ control }) {
  const { t } = useTranslation('challenges');
  const { formatDistance } = useFormatters();
  const { items: routes, firstPage, error, refetch } = useChallengeRoutes();
  const routeId = useWatch({ control, name: 'routeId' });

  const difficulty = routes.find(route => route.id === routeId)?.difficulty;
  const options = routes.map(route => ({
    value: route.id,
    label: route.name,
    description: formatDistance(route.distanceKm),
  }));

  return (
    <>
      <FormSelectField
        control={control}
        name="routeId"
        label={t('form.route')}
        placeholder={t('form.chooseRoute')}
        hint={t(firstPage && routes.length === 0 ? 'form.noRoutes' : 'form.routeHint')}
        options={options}
        isSearchable
      />
      <ErrorNotice error={error} onRetry={refetch} />
      <RewardFields control={control} difficulty={difficulty}>
        <DetailRow
          label={t('routes:difficulty')}
          value={difficulty ? t('routes:difficultyOfFive', { difficulty }) : t('form.fromRoute')}
        />
      </RewardFields>
    </>
  );
}
