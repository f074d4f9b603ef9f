import { prepareTileDirectory } from '../../dev/map/serveTile';
import { prepareTemplateDatabase } from './databases';
import { buildPreviewBundle } from './previewBundle';

export default async function prepareSharedArtifacts() {
  process.env.PREVIEW_BUNDLE_FILE = buildPreviewBundle();
  process.env.TEMPLATE_DATABASE_NAME = await prepareTemplateDatabase();
  await prepareTileDirectory();
}
