import * as maplibre from '/maplibre/maplibre-gl.mjs';

window.maplibre = maplibre;
