import { pickChangedFields } from './pickChangedFields';

const SAVED_VALUES = {
  title: 'Lake loop',
  min: 20,
  max: 24,
  tags: ['coast'],
  texts: { en: 'Flat', ja: '平坦' },
};

function pickAfterEdit(edits, options) {
  const body = { ...SAVED_VALUES, ...edits };
  return pickChangedFields(body, { savedValues: SAVED_VALUES, write: {}, ...options });
}

it('omits an array whose items are unchanged', () => {
  expect(pickAfterEdit({ tags: ['coast'] })).toEqual({});
});

it('includes a changed array whole', () => {
  expect(pickAfterEdit({ tags: ['coast', 'lake'] })).toEqual({ tags: ['coast', 'lake'] });
});

it('includes only the changed field of a nested object', () => {
  expect(pickAfterEdit({ texts: { en: 'Hilly', ja: '平坦' } })).toEqual({ texts: { en: 'Hilly' } });
});

it('includes the fields that are linked to a changed one', () => {
  const changes = pickAfterEdit({ max: 26 }, { linkedFields: [['min', 'max']] });

  expect(changes).toEqual({ min: 20, max: 26 });
});

it('includes a reverted field after a failed save', () => {
  const write = { isSuccess: false, originalArgs: { body: { title: 'Lake circuit' } } };

  expect(pickAfterEdit({}, { write })).toEqual({ title: 'Lake loop' });
});

it('omits the fields of a successful save', () => {
  const write = { isSuccess: true, originalArgs: { body: { title: 'Lake loop' } } };

  expect(pickAfterEdit({}, { write })).toEqual({});
});
