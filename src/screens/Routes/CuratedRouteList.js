import { Column } from '../../components/Column';
import { RouteTile } from '../../components/routes/RouteTile';
import { TileRow } from '../../components/routes/TileRow';
import { PagedList } from '../../components/states/PagedList';
import { Skeleton } from '../../components/states/Skeleton';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { radii } from '../../theme/dimensions';
import { RouteHero, RouteHeroSkeleton } from './RouteHero';

/** The first route alone, and the others in pairs. */
function groupIntoRows(routes) {
  const rows = routes.length > 0 ? [[routes[0]]] : [];
  for (let index = 1; index < routes.length; index += 2) {
    rows.push(routes.slice(index, index + 2));
  }
  return rows;
}

export function CuratedRouteList({ queryArgs, empty, onOpenRoute }) {
  const query = usePagedQuery(api.endpoints.listCuratedRoutes, queryArgs);

  function renderRow({ item: routes, index }) {
    const ListItem = index === 0 ? RouteHero : RouteTile;
    const items = routes.map(route => (
      <ListItem key={route.id} route={route} onPress={() => onOpenRoute(route.id)} />
    ));
    return index === 0 ? items[0] : <TileRow tiles={items} />;
  }

  const tileSkeleton = <Skeleton height={190} radius={radii.card} />;
  const skeleton = (
    <Column>
      <RouteHeroSkeleton />
      <TileRow tiles={[tileSkeleton, tileSkeleton]} />
    </Column>
  );
  return (
    <PagedList
      query={{ ...query, items: groupIntoRows(query.items) }}
      keyExtractor={routes => routes[0].id}
      renderItem={renderRow}
      // A cover is about a hundred native views.
      initialNumToRender={3}
      skeleton={skeleton}
      empty={empty}
    />
  );
}
