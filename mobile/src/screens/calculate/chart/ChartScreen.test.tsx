import { createMemoryStorage } from '@test/memoryStorage';
import { enterText, pressLabel, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { createCalculatedTrip } from '@test/trips';
import { act, fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { loadStore } from '@/store/loadStore';

import { ChartScreen } from './ChartScreen';

async function openChart(draftOverrides = {}) {
  const departure = { mode: 'picked', reading: '2027-06-15T08:00', zone: 'America/Chicago' };
  const { input } = createCalculatedTrip({ departure, ...draftOverrides });
  const services = await renderApp({
    storage: createMemoryStorage({ lastTripInput: JSON.stringify(input) }),
  });
  await pressLabel('Calculate');
  await pressLabel('Comparison chart');
  return services;
}

async function pickArrival({ DateTimePicker }, reading) {
  fireEvent.press(screen.getByText('Arrived?'));
  await act(async () => DateTimePicker.mock.lastCall[0].onConfirm(reading));
}

const getBar = (speed) => screen.getByLabelText(new RegExp(`^${speed} mph:`));
const getRow = (speed) => screen.getByLabelText(new RegExp(`^${speed} mph;`));
const getRowSpeeds = () =>
  within(screen.getByLabelText('Arrival by speed'))
    .getAllByRole('radio')
    .map((row) => parseFloat(row.props.accessibilityLabel));

test('the base row is marked and starts selected', async () => {
  await openChart();

  expect(getRow(60)).toHaveTextContent(/Plan/);
  expect(getRow(60)).toBeChecked();
});

test('a converted speed is the only base row, and the others step from it', async () => {
  await openChart({ distanceUnit: 'km', chartIncrement: '30' });

  expect(getRowSpeeds()).toEqual([6.6, 36.6, 66.6, 96.6, 126.6, 156.6, 186.6, 216.6]);
  expect(screen.getByLabelText(/your plan/)).toHaveTextContent(/^96.6Plan5:00/);
});

test('a trip of under a minute still has its bars', async () => {
  await openChart({ distance: { text: '0.01', unit: 'mi' } });

  fireEvent.press(getBar(40));

  expect(screen.getByText('40 mph takes as long as 60 mph.')).toBeVisible();
});

test.each([
  ['bar', getBar],
  ['row', getRow],
])('pressing a %s selects both the bar and the row', async (_name, getTarget) => {
  await openChart();

  fireEvent.press(getTarget(75));

  expect(getBar(75)).toBeChecked();
  expect(getRow(75)).toBeChecked();
  expect(getRow(60)).not.toBeChecked();
  expect(screen.getByText('75 mph takes 1 h less than 60 mph.')).toBeVisible();
});

test('the tooltip explains how to read off the actual speed', async () => {
  await openChart();

  await pressLabel('About Time by speed');

  expect(screen.getByText(/pick the row whose start-zone arrival is closest/)).toBeVisible();
});

test('the selection returns to the base row when a new increment removes its speed', async () => {
  await openChart();
  fireEvent.press(getRow(55));
  await pressLabel('Steps of 5 mph');

  await enterText('Chart increment', '20');

  expect(getRowSpeeds()).toEqual([20, 40, 60, 80, 100, 120, 140]);
  expect(getRow(60)).toBeChecked();
});

test.each(['', '0', '51'])('the increment %j shows its error and keeps the rows', async (text) => {
  await openChart();
  await pressLabel('Steps of 5 mph');

  await enterText('Chart increment', text);

  expect(screen.getByLabelText('Chart increment')).toHaveDisplayValue(text);
  expect(screen.getByText('Enter a step from 1 to 50 mph.')).toBeVisible();
  expect(getRowSpeeds()).toEqual([40, 45, 50, 55, 60, 65, 70, 75, 80]);
});

test('Results keeps its result when the chart is left with a blank increment', async () => {
  await openChart();
  await pressLabel('Steps of 5 mph');
  await enterText('Chart increment', '');

  await pressLabel('Back');

  expect(screen.getByLabelText('Total trip time: 5:00')).toBeVisible();
});

test('the actual arrival gives the speed and selects the closest row', async () => {
  const services = await openChart();
  fireEvent.press(getRow(80));

  await pickArrival(services, '2027-06-15T13:20');

  expect(screen.getByLabelText('Average while moving: 56.3 mph')).toBeVisible();
  expect(getRow(55)).toHaveTextContent(/Closest to your arrival/);
  expect(getRow(55)).toBeChecked();
});

test('the actual arrival is destination time until the start zone is picked', async () => {
  await pickArrival(await openChart({ tzOffsetHours: 1 }), '2027-06-15T14:00');
  expect(screen.getByLabelText('Average while moving: 60 mph')).toBeVisible();

  await pressLabel('Start zone time');

  expect(screen.getByLabelText('Average while moving: 50 mph')).toBeVisible();
});

test('an arrival before the departure shows an error and marks no row', async () => {
  await pickArrival(await openChart(), '2027-06-15T07:00');

  expect(screen.getByText('Pick a time after your departure.')).toBeVisible();
  expect(screen.queryByText('Closest to your arrival')).toBeNull();
});

test('Clear removes the actual arrival', async () => {
  await pickArrival(await openChart(), '2027-06-15T13:20');

  await pressLabel('Clear');

  expect(screen.getByText('Arrived?')).toBeVisible();
  expect(getRow(60)).toBeChecked();
});

test('Print and Share as PDF send the same page', async () => {
  const { printing } = await openChart();

  await pressLabel('Print');
  await pressLabel('Share as PDF');

  const [document] = printing.printDocument.mock.lastCall;
  expect(document).toMatchObject({
    html: expect.stringContaining('300 mi at 60 mph'),
    paperSize: 'letter',
  });
  expect(printing.sharePdf).toHaveBeenCalledWith(document);
});

test('a second press while the print dialog opens is ignored', async () => {
  const { printing } = await openChart();
  printing.printDocument.mockReturnValue(new Promise(() => {}));

  await pressLabel('Print');
  await userEvent.press(screen.getByLabelText('Print'));

  expect(printing.printDocument).toHaveBeenCalledTimes(1);
});

test.each([
  ['Print', 'printDocument', 'Couldn’t print the chart. Try again.'],
  ['Share as PDF', 'sharePdf', 'Couldn’t share the chart. Try again.'],
])('a failure of %s is reported', async (label, method, message) => {
  const { printing } = await openChart();
  printing[method].mockRejectedValue(new Error('PDF rendering failed'));

  await pressLabel(label);

  expect(screen.getByText(message)).toBeVisible();
});

test('a trip without a result leads back to the Calculator', async () => {
  const navigation = { popTo: jest.fn() };
  render(
    <Provider store={await loadStore(createTestServices())}>
      <ChartScreen navigation={navigation} />
    </Provider>,
  );

  await pressLabel('Check the trip');

  expect(navigation.popTo).toHaveBeenCalledWith('Calculator');
});
