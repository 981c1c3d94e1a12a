import { formatIsoDate, parseIsoDate } from './calendarDate';

it("formats the local date on New Year's Eve, when UTC is in the next year", () => {
  expect(formatIsoDate(new Date('2026-01-01T05:30:00Z'))).toBe('2025-12-31');
});

it('parses a date into the same local day', () => {
  expect(formatIsoDate(parseIsoDate('2026-03-08'))).toBe('2026-03-08');
});
