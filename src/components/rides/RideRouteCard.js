import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RouteCover } from '../covers/RouteCover';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { buildAdviceRows } from '../routes/buildAdviceRows';
import { RouteLineNotice } from '../routes/RouteLineNotice';
import { RowGroup } from '../RowGroup';

/** The route of a ride detail, with the cover and the advice of a curated one. */
export function RideRouteCard({ route, onPress }) {
  const { t } = useTranslation('routes');

  if (route.isLineErased) {
    return <Notice tone="neutral" message={t('line.erased')} />;
  }
  return (
    <>
      <RowGroup title={t('detail.title')}>
        <View>
          {route.cover && <RouteCover cover={route.cover} style={styles.cover} />}
          <ListRow title={route.name} subtitle={t(`shapes.${route.shape}`)} onPress={onPress} />
        </View>
        {buildAdviceRows(route.advice, t).map(row => (
          <ListRow key={row.title} {...row} />
        ))}
      </RowGroup>
      <RouteLineNotice route={route} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.2 },
});
