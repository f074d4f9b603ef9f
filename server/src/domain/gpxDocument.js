import { XMLBuilder } from 'fast-xml-parser';

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false, suppressEmptyNode: true });
const OSM_COPYRIGHT = {
  '@_author': 'OpenStreetMap contributors',
  license: 'https://www.openstreetmap.org/copyright',
};

/**
 * Writes GPX 1.1, whose schema fixes the order of the elements below.
 * Every point is `{lat, lon, elevationM?, name?, description?}`.
 * @param {object} route
 * @param {string} route.name
 * @param {boolean} route.isOverview Writes `<rte>`, which a device routes along roads, not `<trk>`.
 * @param {boolean} route.hasOsmData Writes the `<copyright>` that the ODbL requires.
 * @param {object[][]} route.lines A track has one `<trkseg>` for each.
 * @param {object[]} route.highlights Written as `<wpt>`.
 */
export function writeGpxDocument({ name, isOverview, hasOsmData, lines, highlights }) {
  const segments = lines.map(points => points.map(buildPointElement));
  const lineElement = isOverview
    ? { rte: { name, rtept: segments.flat() } }
    : { trk: { name, trkseg: segments.map(trkpt => ({ trkpt })) } };
  const document = xmlBuilder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Ashinami',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name, copyright: hasOsmData ? OSM_COPYRIGHT : undefined },
      wpt: highlights.map(buildPointElement),
      ...lineElement,
    },
  });
  // XML 1.0 cannot represent these two noncharacters, even escaped.
  return document.replace(/[\uFFFE\uFFFF]/g, '');
}

function buildPointElement({ lat, lon, elevationM, name, description }) {
  return {
    '@_lat': lat.toFixed(5),
    '@_lon': lon.toFixed(5),
    ele: elevationM?.toFixed(1),
    name,
    desc: description || undefined,
  };
}
