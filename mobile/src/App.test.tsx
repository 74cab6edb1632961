import { enterText, pressLabel, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

test('the splash screen hides once the Calculator is ready', async () => {
  const services = await renderApp();

  expect(services.hideSplash).toHaveBeenCalledTimes(1);
});

test('after a render error, Try again returns to the stored trip', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({
    DateTimePicker: () => {
      throw new Error('DateTimePicker failed to render');
    },
  });
  await enterText('Distance', '300');
  await pressLabel('Departure: Now');
  expect(screen.getByText('Something went wrong')).toBeVisible();

  await pressLabel('Try again');

  expect(await screen.findByLabelText('Distance')).toHaveDisplayValue('300');
  consoleError.mockRestore();
});
