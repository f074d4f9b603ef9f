/** Whether distances are measured from the center of the profile's country. */
export function hasOnlyCountry({ area, homeTown }) {
  return area === null && homeTown === null;
}
