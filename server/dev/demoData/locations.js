export async function seedLocations(transaction) {
  // The gazetteers take some 100 MB, so they are loaded only by the start that needs them.
  const { importLocations } = await import('../../src/services/locations/importLocations.js');
  await importLocations(transaction);
}
