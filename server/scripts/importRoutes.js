import { createRoadRouter } from '../src/geodata/roads/createRoadRouter.js';
import { importCatalogue } from '../src/services/routes/importCatalogue.js';
import { runDatabaseScript } from './runDatabaseScript.js';

const TEXT_BY_STRAIGHT_REASON = {
  no_road_data: 'no roads are imported around',
  outdated_road_data: 'import:osm must run again for the roads around',
  no_road_nearby: 'no road is within 1 km of',
  not_connected: 'no imported road leads to',
};
const percentFormat = new Intl.NumberFormat('en', { style: 'percent', signDisplay: 'exceptZero' });

function compareDistances({ distanceKm }, { distanceKm: publishedKm }) {
  const difference = percentFormat.format(distanceKm / publishedKm - 1);
  return `${distanceKm.toFixed(1)} km against a published ${publishedKm} km (${difference})`;
}

function describeFailure(failure, content) {
  return failure.reason === 'wrong_distance'
    ? `its trace has ${compareDistances(failure, content)}`
    : `${TEXT_BY_STRAIGHT_REASON[failure.reason]} ${failure.waypoint.names.en}`;
}

function describeResult({ content, isSkipped, line, failure }) {
  if (isSkipped) {
    return 'kept as a curator left it';
  }
  return line
    ? `traced, ${compareDistances(line, content)}`
    : `stays an overview, because ${describeFailure(failure, content)}`;
}

await runDatabaseScript(async (database, connectionOptions) => {
  const roadRouter = createRoadRouter(connectionOptions);
  const results = await database
    .runTransaction(transaction => importCatalogue(transaction, new Date(), roadRouter))
    .finally(roadRouter.close);
  for (const result of results) {
    console.log(`${result.content.slug}: ${describeResult(result)}.`);
  }
});
