import { filterOptions } from './filterOptions';

const options = [
  { label: 'Ōsaka' },
  { label: 'ドイツ', keywords: ['Germany'] },
  { label: 'Tokyo' },
];

it.each([
  ['osa', 'Ōsaka'],
  [' ＴＯＫ ', 'Tokyo'],
  ['どいつ', 'ドイツ'],
  ['ﾄﾞｲﾂ', 'ドイツ'],
  ['germ', 'ドイツ'],
])('matches "%s" to %s', (searchText, expectedLabel) => {
  expect(filterOptions(options, searchText).map(option => option.label)).toEqual([expectedLabel]);
});
