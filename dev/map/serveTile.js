const { execFile } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const BUILD_SCRIPT = 'buildTiles.mjs';
const BUILD_SOURCES = [BUILD_SCRIPT, 'loadShapes.mjs', 'loadTowns.mjs'];

let tileDirectoryPromise;

function getCacheDirectory() {
  const hash = createHash('sha256');
  BUILD_SOURCES.forEach(fileName => hash.update(fs.readFileSync(path.join(__dirname, fileName))));
  return path.join(os.tmpdir(), `ashinami-map-tiles-${hash.digest('hex').slice(0, 12)}`);
}

/** A child process does the build, so that this one neither blocks nor keeps the source data. */
async function prepareTileDirectory() {
  const cacheDirectory = getCacheDirectory();
  if (fs.existsSync(cacheDirectory)) {
    return cacheDirectory;
  }

  const outputDirectory = fs.mkdtempSync(`${cacheDirectory}-`);
  await promisify(execFile)(process.execPath, [
    path.join(__dirname, BUILD_SCRIPT),
    outputDirectory,
  ]);
  // Another preview server may have finished the same build in the meantime.
  if (fs.existsSync(cacheDirectory)) {
    fs.rmSync(outputDirectory, { recursive: true });
  } else {
    fs.renameSync(outputDirectory, cacheDirectory);
  }
  return cacheDirectory;
}

/** Answers /tiles/:zoom/:x/:y. The first request on a machine builds the tiles. */
async function serveTile(request, response) {
  tileDirectoryPromise ??= prepareTileDirectory();
  const { zoom, x, y } = request.params;
  const tilePath = path.join(
    await tileDirectoryPromise,
    `${[zoom, x, y].map(Number).join('-')}.pbf`,
  );
  if (!fs.existsSync(tilePath)) {
    // Open sea has no tile.
    response.sendStatus(204);
    return;
  }
  response.sendFile(tilePath, { dotfiles: 'allow' });
}

module.exports = { prepareTileDirectory, serveTile };
