import { test as baseTest, expect } from '@playwright/test';

import { Preview } from './Preview';

/** react-native-web logs this for any animation that runs natively on a phone. */
const EXPECTED_WARNING = /`useNativeDriver` is not supported/;
/** React logs the error that its boundary catches. */
const EXPECTED_ERROR = /Simulated render error/;

export { expect };

/** Fails on console output, because that is where an unknown Tailwind class is reported. */
export const test = baseTest.extend<{ app: Preview }>({
  app: async ({ page }, provideFixture) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      const isExpected = [EXPECTED_WARNING, EXPECTED_ERROR].some((pattern) =>
        pattern.test(message.text()),
      );
      if (isProblem && !isExpected) problems.push(message.text());
    });
    await provideFixture(new Preview(page));
    expect(problems).toEqual([]);
  },
});
