import { getAreaName, getCountryCentre, getCountryName } from '../../geodata/regions.js';
import { isCuratedRegion } from '../routes/routeAccess.js';

/** Returns the position of the rider's home town, or else of their area or country. */
export function getHomeCentre(user) {
  if (user.homeLat === null) {
    return getCountryCentre(user.countryCode);
  }
  return { lat: user.homeLat, lon: user.homeLon };
}

/** The profile as its owner sees it. */
export function presentProfile(user) {
  const homeCentre = getHomeCentre(user);
  return {
    id: user.id,
    authSubject: user.authSubject,
    email: user.email,
    displayName: user.displayName,
    countryCode: user.countryCode,
    countryName: getCountryName(user.countryCode, user.language),
    area: user.area,
    areaName: getAreaName(user, user.language),
    homeTown: user.homeTownName === null ? null : { name: user.homeTownName, ...homeCentre },
    homeCentre,
    hasCuratedRoutes: isCuratedRegion(user),
    travelRadiusKm: user.travelRadiusKm,
    units: user.units,
    language: user.language,
    timeZone: user.timeZone,
    role: user.role,
    pointsBalance: user.pointsBalance,
    pointsEarnedTotal: user.pointsEarnedTotal,
    pushToken: user.pushToken,
    isDiscoverable: user.isDiscoverable,
    isOnboarded: user.isOnboarded,
    createdAt: user.createdAt,
  };
}
