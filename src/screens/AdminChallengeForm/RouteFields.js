import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { localizeAdminChallenge } from '../../components/challenges/localizeAdminChallenge';
import { DetailRow } from '../../components/DetailRow';
import { FormSelectField } from '../../components/form/FormSelectField';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { useFormatters } from '../../i18n/useFormatters';
import { RewardFields } from './RewardFields';
import { useChallengeRoutes } from './useChallengeRoutes';

export function RouteFields({ control, challenge }) {
  const { t, i18n } = useTranslation('challenges');
  const { formatDistance } = useFormatters();
  const { items: publishedRoutes, firstPage, error, refetch } = useChallengeRoutes();
  const routeId = useWatch({ control, name: 'routeId' });

  // The challenge keeps its own copy of its route, even once that is edited or unpublished.
  const savedRoute = challenge.routeId && {
    id: challenge.routeId,
    name: localizeAdminChallenge(challenge, i18n.language).routeName,
    difficulty: challenge.difficulty,
  };
  const routes = savedRoute
    ? [savedRoute, ...publishedRoutes.filter(route => route.id !== savedRoute.id)]
    : publishedRoutes;
  const difficulty = routes.find(route => route.id === routeId)?.difficulty;
  const options = routes.map(route => ({
    value: route.id,
    label: route.name,
    description: route === savedRoute ? t('form.savedRoute') : formatDistance(route.distanceKm),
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
