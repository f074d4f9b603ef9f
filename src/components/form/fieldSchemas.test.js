import { z } from 'zod';
import { createFormatters } from '../../i18n/createFormatters';
import { i18n } from '../../i18n/i18n';
import { createMeasurementSchema, createNumberSchema, createTextSchema } from './fieldSchemas';

function getMessage(schema, input) {
  return schema.safeParse(input).error.issues[0].message;
}

afterEach(() => i18n.changeLanguage('en'));

describe('createTextSchema', () => {
  const schema = createTextSchema({ minLength: 2, maxLength: 3 });

  it('counts an emoji as one character', () => {
    expect(schema.parse('🚴🚴🚴')).toBe('🚴🚴🚴');
  });

  it('does not count surrounding spaces', () => {
    expect(getMessage(schema, ' a ')).toBe('Use at least 2 characters.');
  });

  it('states the maximum length', () => {
    expect(getMessage(schema, 'abcd')).toBe('Use at most 3 characters.');
  });

  it('reports blank text as required', () => {
    expect(getMessage(schema, ' ')).toBe('Fill this in to continue.');
  });
});

describe('createNumberSchema', () => {
  it('reads a comma as a thousands separator in an integer field', () => {
    expect(createNumberSchema({ isInteger: true }).parse('1,200')).toBe(1200);
  });

  it('reads "1,000" as one thousand in an integer field', () => {
    expect(createNumberSchema({ isInteger: true }).parse('1,000')).toBe(1000);
  });

  it('does not read "1,000" as 1 when one thousand is above the maximum', () => {
    const schema = createNumberSchema({ isInteger: true, maximum: 340 });

    expect(getMessage(schema, '1,000')).toBe('Enter 340 or less.');
  });

  it('names both interpretations of an ambiguous number', () => {
    expect(getMessage(createNumberSchema({}), '1,200')).toBe(
      'This could mean 1.2 or 1200. Type the one you mean.',
    );
  });

  it('rejects a fraction in an integer field', () => {
    expect(getMessage(createNumberSchema({ isInteger: true }), '2.5')).toBe(
      'Enter a whole number.',
    );
  });

  it('returns emptyValue for blank text', () => {
    expect(createNumberSchema({ emptyValue: 0 }).parse('')).toBe(0);
  });
});

describe('createMeasurementSchema', () => {
  const formatters = createFormatters({ units: 'imperial', language: 'en', timeZone: 'UTC' });
  const schema = createMeasurementSchema({
    quantity: 'distance',
    formatters,
    minimum: 0.1,
    maximum: 500,
  });

  it('converts typed miles to kilometres', () => {
    expect(schema.parse('１０')).toBeCloseTo(16.09344, 6);
  });

  it('states the maximum of 310.69 miles rounded down', () => {
    expect(getMessage(schema, '311')).toBe('Enter 310.6 mi or less.');
  });

  it('states the minimum of 0.062 miles rounded up', () => {
    expect(getMessage(schema, '0')).toBe('Enter 0.07 mi or more.');
  });

  it('accepts an elevation typed as the app displays it', () => {
    const limits = { minimum: 0, maximum: 10_000 };
    const elevationSchema = createMeasurementSchema({
      quantity: 'elevation',
      formatters,
      ...limits,
    });

    expect(elevationSchema.parse('1,000')).toBeCloseTo(304.8, 6);
  });
});

it("translates zod's built-in messages", async () => {
  await i18n.changeLanguage('ja');

  expect(getMessage(z.email(), 'kenji')).toBe('you@example.com の形式で入力してください。');
});
