import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { en } from '../../i18n/locales/en';
import { COVER_SCENES } from './coverScenes';

it.each([
  ['a scene', COVER_SCENES],
  ['a name', en.routes.covers],
])("has %s for each of the server's covers", (_title, valuesByCover) => {
  const serverCovers = FIELD_LIMITS.updateCuratedRoute.cover.enum;

  expect(new Set(Object.keys(valuesByCover))).toEqual(new Set(serverCovers));
});
