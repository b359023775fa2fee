import { ApiError, isRefusal } from './errors';

const createError = (status: number) =>
  new ApiError({ kind: 'api', code: 'CODE', message: 'Message', status });

it.each([400, 404, 409, 422])('treats status %d as a refusal', (status) => {
  expect(isRefusal(createError(status))).toBe(true);
});

it.each([408, 429, 503])('treats status %d as transient', (status) => {
  expect(isRefusal(createError(status))).toBe(false);
});
