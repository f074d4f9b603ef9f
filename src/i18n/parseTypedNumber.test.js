import { parseTypedNumber } from './parseTypedNumber';

it.each([
  ['42.5', 42.5],
  ['42.195', 42.195],
  ['42,5', 42.5],
  ['  42 ', 42],
  ['４２．５', 42.5],
  ['\u3000４２，５', 42.5],
  ['４２。５', 42.5],
  [',5', 0.5],
  ['42.', 42],
  ['0,125', 0.125],
  ['1 200', 1200],
  ['1\u202f200,5', 1200.5],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1,200,000', 1_200_000],
  ['ー３', -3],
])('parses "%s" as %d', (text, expected) => {
  expect(parseTypedNumber(text)).toEqual({ value: expected });
});

it.each(['abc', '1e3', '0x10', '4 2', '1,2,3', '1..2', '.', '-', 'Infinity'])(
  'rejects "%s"',
  text => {
    expect(parseTypedNumber(text)).toEqual({ error: 'invalid' });
  },
);

it('reports blank text as empty', () => {
  expect(parseTypedNumber('  ')).toEqual({ error: 'empty' });
});

it('reports both interpretations of an ambiguous separator', () => {
  expect(parseTypedNumber('1,200')).toEqual({ error: 'ambiguous', candidates: [1.2, 1200] });
});

it.each(['1,200', '1.200'])('parses "%s" as 1200 when an integer is expected', text => {
  expect(parseTypedNumber(text, { expectsInteger: true })).toEqual({ value: 1200 });
});
