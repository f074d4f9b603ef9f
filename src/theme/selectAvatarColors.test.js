import { avatarColors } from './colors';
import { selectAvatarColors } from './selectAvatarColors';

it('gives distinct colours to seeds with equal checksums', () => {
  expect(new Set(selectAvatarColors(['abc', 'bca', 'cab'])).size).toBe(3);
});

it('reuses a colour once all of them are taken', () => {
  const colors = selectAvatarColors(Array(avatarColors.length + 1).fill('abc'));

  expect(colors.at(-1)).toBe(colors[0]);
});
