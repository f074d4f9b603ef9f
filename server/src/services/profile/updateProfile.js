import { pick } from 'es-toolkit';
import { findArea } from '../../geodata/regions.js';
import { HttpError } from '../../HttpError.js';
import { refreshTravelGridCell } from '../../repositories/fitnessProfileRepository.js';
import { lockProfile, updateProfileSettings } from '../../repositories/profileRepository.js';
import { refreshSuggestibleRiders } from '../../repositories/similarRiderRepository.js';
import { assertAcceptableText } from '../assertAcceptableText.js';
import { presentProfile } from './presentProfile.js';

const HOME_TOWN_RADIUS_KM = 100;
const AREA_RADIUS_KM = 300;
const PUBLIC_TEXT_FIELDS = ['displayName', 'introduction'];

/** A new country discards the area, unless `changes` names one. */
async function resolveArea(profile, changes) {
  const { countryCode = profile.countryCode } = changes;
  const { area: name = countryCode === profile.countryCode ? profile.area : null } = changes;
  if (!name) {
    return null;
  }
  const area = await findArea(countryCode, name);
  if (!area) {
    throw new HttpError(422, 'UNKNOWN_AREA', { field: 'area' });
  }
  return area;
}

/** A move to another country or area discards the home town, unless `changes` names one. */
function resolveHomeTown(profile, changes, area) {
  if (changes.homeTown !== undefined) {
    return changes.homeTown;
  }
  const { countryCode = profile.countryCode } = changes;
  const hasLeftArea = profile.area !== null && profile.area !== area?.area;
  return countryCode !== profile.countryCode || hasLeftArea ? null : profile.homeTown;
}

function getDefaultTravelRadiusKm({ homeTown, area }) {
  if (homeTown) {
    return HOME_TOWN_RADIUS_KM;
  }
  return area ? AREA_RADIUS_KM : null;
}

/** Resolves to the updated profile row. */
export async function updateProfile(transaction, { userId, changes }) {
  const user = await lockProfile(transaction, userId);
  assertAcceptableText(pick(changes, PUBLIC_TEXT_FIELDS), pick(user, PUBLIC_TEXT_FIELDS));
  const profile = presentProfile(user);
  const area = await resolveArea(profile, changes);
  const homeTown = resolveHomeTown(profile, changes, area);
  const home = homeTown ?? area;
  const isTravelRadiusChosen = user.isTravelRadiusChosen || changes.travelRadiusKm !== undefined;
  const { travelRadiusKm: chosenRadiusKm = user.travelRadiusKm } = changes;

  const updatedUser = await updateProfileSettings(transaction, {
    ...user,
    ...changes,
    area: area?.area ?? null,
    homeTownName: homeTown?.name ?? null,
    homeLat: home?.lat ?? null,
    homeLon: home?.lon ?? null,
    isTravelRadiusChosen,
    travelRadiusKm: isTravelRadiusChosen
      ? chosenRadiusKm
      : getDefaultTravelRadiusKm({ homeTown, area }),
  });
  await refreshSuggestibleRiders(transaction, [userId]);
  await refreshTravelGridCell(transaction, userId);
  return updatedUser;
}
