import { screen, within } from '@testing-library/react-native';

/** The centres of the markers that a chart draws, from left to right. */
export function listChartPoints(chartLabel) {
  const chart = screen.queryByLabelText(chartLabel);
  const path = chart ? within(chart).getByTestId('chart-points').props.d : '';
  return [...path.matchAll(/M([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}
