import { Column } from '../../components/Column';
import { RouteCard } from '../../components/routes/RouteCard';
import { CardSkeleton } from '../../components/states/CardSkeleton';
import { PagedList } from '../../components/states/PagedList';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { RouteHero, RouteHeroSkeleton } from './RouteHero';

export function CuratedRouteList({ queryArgs, empty, onOpenRoute }) {
  const query = usePagedQuery(api.endpoints.listCuratedRoutes, queryArgs);

  function renderRoute({ item: route, index }) {
    const ListItem = index === 0 ? RouteHero : RouteCard;
    return <ListItem route={route} onPress={() => onOpenRoute(route.id)} />;
  }

  const skeleton = (
    <Column>
      <RouteHeroSkeleton />
      <CardSkeleton />
    </Column>
  );
  return <PagedList query={query} renderItem={renderRoute} skeleton={skeleton} empty={empty} />;
}
