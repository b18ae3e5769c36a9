import { formatTemperature } from './temperature';

test.each([
  [0, 'C', '0°C'],
  [-0.01, 'C', '0°C'],
  [-5, 'C', '−5°C'],
  [21, 'F', '69.8°F'],
])('%d °C shown in %s reads %j', (temperatureC, unit, expectedText) => {
  expect(formatTemperature(temperatureC, unit)).toBe(expectedText);
});
