import { avatarColors } from './colors';

function computeChecksum(seed) {
  return Array.from(seed).reduce((sum, character) => sum + character.codePointAt(0), 0);
}

/** Hashes each seed to a colour. A collision takes the next unused colour, while there is one. */
export function selectAvatarColors(seeds) {
  const selectedColors = [];
  for (const seed of seeds) {
    const index = computeChecksum(seed) % avatarColors.length;
    const candidates = [...avatarColors.slice(index), ...avatarColors.slice(0, index)];
    selectedColors.push(candidates.find(color => !selectedColors.includes(color)) ?? candidates[0]);
  }
  return selectedColors;
}
