import { fireEvent, render, screen } from '@testing-library/react-native';
import { RingChart } from '../src/components/charts/RingChart';
import { SeriesChart } from '../src/components/charts/SeriesChart';

function renderAtPhoneWidth(chart) {
  render(chart);
  const canvas = screen.root.find(({ props }) => props.onLayout !== undefined);
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 320 } } });
}

test.each(['columns', 'lines'])(
  'a chart of %s renders with a gap and a repeated category',
  (kind) => {
    const series = [{ label: 'Me', tone: 'accent', values: [50, null, 100] }];
    renderAtPhoneWidth(
      <SeriesChart
        kind={kind}
        label="Trend"
        categories={['Jan', 'Jan', 'Feb']}
        series={series}
        formatValue={String}
      />,
    );
    expect(screen.getByLabelText('Trend')).toBeOnTheScreen();
  },
);

test('a ring renders with a single slice', () => {
  const slices = [{ label: 'Paid', tone: 'positive', value: 30 }];
  renderAtPhoneWidth(
    <RingChart slices={slices} formatValue={String} center={{ value: '100%', label: 'settled' }} />,
  );
  expect(screen.getByLabelText('100% settled')).toBeOnTheScreen();
});
