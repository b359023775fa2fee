import { createFormatters } from './formatters';

const NOW = Date.parse('2027-05-12T12:00:00Z');
const english = createFormatters('en', () => NOW);
const german = createFormatters('de', () => NOW);

it('groups digits as the language does', () => {
  expect([english.formatNumber(1284), german.formatNumber(1284)]).toEqual(['1,284', '1.284']);
});

it.each([
  [120.4, '120\u00a0m'],
  [999.6, '1\u00a0km'],
  [1250, '1.3\u00a0km'],
  [24_600, '25\u00a0km'],
])('formats %d metres as %s', (metres, expected) => {
  expect(english.formatDistance(metres)).toBe(expected);
});

it('omits the current year from a date', () => {
  expect(german.formatCalendarDate('2027-03-01')).toBe('1. März');
});

it('includes any other year in a date', () => {
  expect(english.formatCalendarDate('2026-12-31')).toBe('31 December 2026');
});

it.each(['2027-03', '2027-03-01'])('names the month of %s', (date) => {
  expect(german.formatMonth(date)).toBe('März');
});

it('formats ordinals', () => {
  expect([1, 11, 22].map(english.formatOrdinal)).toEqual(['1st', '11th', '22nd']);
});

it('never places a server time in the future of a slow device clock', () => {
  expect(english.formatRelativeTime(NOW + 30_000)).toBe('1 minute ago');
});
