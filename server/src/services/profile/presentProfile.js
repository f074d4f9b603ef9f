import { getAreaName, getCountryName, getHomeCenter } from '../../geodata/regions.js';
import { isCuratedRegion } from '../curatedRegion.js';

/** The response of GET /v1/me, including private fields. */
export function presentProfile(user) {
  const homeCenter = getHomeCenter(user);
  return {
    id: user.id,
    authSubject: user.authSubject,
    email: user.email,
    displayName: user.displayName,
    photoId: user.photoId,
    introduction: user.introduction,
    countryCode: user.countryCode,
    countryName: getCountryName(user.countryCode, user.language),
    area: user.area,
    areaName: getAreaName(user, user.language),
    homeTown: user.homeTownName === null ? null : { name: user.homeTownName, ...homeCenter },
    homeCentre: homeCenter,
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
