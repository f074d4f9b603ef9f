import path from 'node:path';
import { mean, range } from 'd3-array';
import { compact } from 'es-toolkit';
import { computeDistanceM, interpolatePoint } from '../../domain/geometry.js';
import { toCoordinateUnits, toDegrees } from '../roads/roadTile.js';
import { splitLineByTile } from '../roads/tileGrid.js';
import { computeCostFactors, isClosedBarrier } from './bicycleCosts.js';
import { describeLocations } from './osmLocations.js';
import { PositionStore } from './PositionStore.js';
import { listMemberIds } from './readCycleRoutes.js';

// A longer segment could pass over a hill, or through a tile, without a point there.
const MAX_SEGMENT_LENGTH_M = 150;

function roundToStoredPrecision({ lat, lon }) {
  return { lat: toDegrees(toCoordinateUnits(lat)), lon: toDegrees(toCoordinateUnits(lon)) };
}

function subdivideLongSegments(points) {
  return points.flatMap((point, index) => {
    const previousPoint = points[index - 1];
    if (!point || !previousPoint) {
      return [point];
    }
    const partCount = Math.ceil(computeDistanceM(previousPoint, point) / MAX_SEGMENT_LENGTH_M);
    const innerPoints = range(1, partCount).map(part =>
      roundToStoredPrecision(interpolatePoint(previousPoint, point, part / partCount)),
    );
    return [...innerPoints, point];
  });
}

function findCenter(positionStore, ids) {
  const points = compact(ids.map(id => positionStore.findPosition(id)));
  if (points.length === 0) {
    return null;
  }
  return { lat: mean(points, point => point.lat), lon: mean(points, point => point.lon) };
}

function isTagSet(value) {
  return value !== undefined && value !== 'no';
}

/** Turns the elements of an extract, in file order, into road pieces and location records. */
export class OsmExtractor {
  #roadPieces = [];
  #locations = [];
  #nodePositions;
  #wayCenters;
  #srtmTiles;
  #relationIdsByWayId;

  constructor({ temporaryDirectory, srtmTiles, relationIdsByWayId }) {
    this.#nodePositions = new PositionStore(path.join(temporaryDirectory, 'nodes'));
    this.#wayCenters = new PositionStore(path.join(temporaryDirectory, 'ways'));
    this.#srtmTiles = srtmTiles;
    this.#relationIdsByWayId = relationIdsByWayId;
  }

  /** Returns the `{roadPieces, locations}` of the next elements of the file. */
  extractBatch(elements) {
    for (const element of elements) {
      if (element.type === 'node') {
        this.#addNode(element);
      } else if (element.type === 'way') {
        this.#addWay(element);
      } else if (element.type === 'relation' && element.tags) {
        this.#addRelation(element);
      }
    }
    return { roadPieces: this.#roadPieces.splice(0), locations: this.#locations.splice(0) };
  }

  close() {
    this.#nodePositions.close();
    this.#wayCenters.close();
  }

  #addNode(node) {
    if (node.tags) {
      this.#addLocations(node, () => ({ lat: node.lat, lon: node.lon }));
    }
    // A node without a position interrupts the ways through it.
    if (!node.tags || !isClosedBarrier(node.tags)) {
      this.#nodePositions.addPosition(node.id, node);
    }
  }

  #addWay(way) {
    const findWayCenter = () => findCenter(this.#nodePositions, way.refs);
    if (way.tags) {
      this.#addRoad(way);
      this.#addLocations(way, findWayCenter);
      return;
    }
    // An untagged way is part of the outline of a relation, such as a large park.
    const center = findWayCenter();
    if (center) {
      this.#wayCenters.addPosition(way.id, center);
    }
  }

  #addRoad({ id, refs, tags }) {
    const relationIds = this.#relationIdsByWayId.get(id) ?? [];
    const factors = computeCostFactors(tags, relationIds.length > 0);
    if (!factors) {
      return;
    }
    const isTunnel = isTagSet(tags.tunnel);
    // The terrain over a tunnel or under a bridge is not the road's elevation.
    const srtmTiles = isTunnel || isTagSet(tags.bridge) ? null : this.#srtmTiles;
    const wayPoints = subdivideLongSegments(refs.map(ref => this.#nodePositions.findPosition(ref)));
    for (const { tileId, points } of splitLineByTile(wayPoints)) {
      this.#roadPieces.push({
        tileId,
        wayId: id,
        ...factors,
        isTunnel,
        relationIds,
        lats: points.map(point => point.lat),
        lons: points.map(point => point.lon),
        elevationsM: srtmTiles && points.map(srtmTiles.getElevationM),
      });
    }
  }

  #addRelation(relation) {
    const wayIds = listMemberIds(relation, 'way');
    this.#addLocations(relation, () => findCenter(this.#wayCenters, wayIds));
  }

  #addLocations(element, findPosition) {
    for (const location of describeLocations(element)) {
      const position = findPosition();
      if (position) {
        this.#locations.push({ ...location, ...position });
      }
    }
  }
}
