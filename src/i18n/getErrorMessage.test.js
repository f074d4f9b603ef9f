import { getErrorMessage } from './getErrorMessage';

it("returns the server's message for a refusal", () => {
  const error = { status: 409, code: 'RIDE_FULL', message: 'This ride is full.' };

  expect(getErrorMessage(error)).toBe('This ride is full.');
});

it('describes a timeout', () => {
  expect(getErrorMessage({ code: 'TIMEOUT' })).toBe('That took too long. Please try again.');
});

it("hides an exception's own message", () => {
  const error = new TypeError('undefined is not a function');

  expect(getErrorMessage(error)).toBe('Something went wrong. Please\u00A0try\u00A0again.');
});
