import { DEFAULT_TIME_ZONE, setTimeZone } from './time';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The app formats by the device's locale. Tests use `testLocale` whatever the machine's is.
globalThis.testLocale = 'en-US';
for (const name of ['Collator', 'DateTimeFormat', 'NumberFormat']) {
  Intl[name] = new Proxy(Intl[name], {
    construct: (Formatter, [locale, options]) =>
      new Formatter(locale ?? globalThis.testLocale, options),
  });
}

setTimeZone(DEFAULT_TIME_ZONE);
afterEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  globalThis.testLocale = 'en-US';
  jest.clearAllMocks();
});
