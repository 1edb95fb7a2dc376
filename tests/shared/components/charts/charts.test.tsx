import { fireEvent, render, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';

import { BarChart, LineChart } from '../../../../src/shared/components/charts';

function buildPoints(values) {
  return values.map((value, index) => ({
    label: `Day ${index + 1}`,
    shortLabel: `D${index + 1}`,
    value,
    valueLabel: `${value} bar`,
  }));
}

it('summarises a short series point by point', () => {
  render(<BarChart title="Pressure" points={buildPoints([4, -2])} />);

  expect(screen.getByRole('img')).toHaveAccessibleName('Pressure. Day 1: 4 bar; Day 2: -2 bar.');
});

it('summarises a long series by its extremes', () => {
  render(<LineChart title="Pressure" points={buildPoints([9, 1, ...Array(11).fill(5)])} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Pressure. 13 values. Highest, Day 1: 9 bar. Lowest, Day 2: 1 bar. Last, Day 13: 5 bar.',
  );
});

it('draws a negative bar downwards from the zero line', () => {
  render(<BarChart title="Pressure" points={buildPoints([2, -2])} />);

  expect(screen.UNSAFE_getAllByType(Rect).map(bar => bar.props)).toMatchObject([
    { y: 22, height: 81 },
    { y: 103, height: 81 },
  ]);
});

it('extends the value axis to the limit band', () => {
  const limitBand = { lower: null, upper: 20 };

  render(<LineChart title="Pressure" points={buildPoints([6, 7])} limitBand={limitBand} />);

  expect(screen.getByText('20')).toBeOnTheScreen();
});

it('shows the value of the point nearest to a tap', () => {
  render(<LineChart title="Pressure" points={buildPoints([6, 7, 8])} />);

  fireEvent(screen.getByTestId('chart-plot'), 'responderRelease', {
    nativeEvent: { locationX: 0 },
  });

  expect(screen.getByText('Day 1: 6 bar')).toBeOnTheScreen();
});
