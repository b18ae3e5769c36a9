import { formatDate, formatTime } from './formatting';
import { parseLocalTime, setTimeZone } from '../../test/support/time';

function loadFormattingFor(locale) {
  globalThis.testLocale = locale;
  jest.resetModules();
  return jest.requireActual('./formatting');
}

test.each([
  ['2027-08-01', 'Aug 1'],
  ['2026-08-01', 'Aug 1, 2026'],
])('in 2027, %s reads %j', (date, expectedText) => {
  expect(formatDate(date, '2027-06-17')).toBe(expectedText);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  '1 August stays 1 August in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    expect(loadFormattingFor('en-US').formatDate('2027-08-01', '2027-08-01')).toBe('Aug 1');
  },
);

test('a time follows a change of time zone while the app is running', () => {
  const timestamp = parseLocalTime('2027-06-17 14:20').toISOString();
  expect(formatTime(timestamp)).toMatch(/^2:20\sPM$/);

  setTimeZone('Europe/London');

  expect(formatTime(timestamp)).toMatch(/^1:20\sPM$/);
});

test.each([
  ['formatNumber', [4.5], '4,5'],
  ['formatPercent', [3], '3,0%'],
  ['formatDate', ['2027-06-17', '2027-06-17'], '17. Juni'],
  ['formatTimeOfDay', [14, 20], '14:20'],
])("%s follows the phone's locale", (functionName, args, expectedText) => {
  expect(loadFormattingFor('de-DE')[functionName](...args)).toBe(expectedText);
});
