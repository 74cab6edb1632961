import { enterText, pressLabel, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

test('a screen reader hears the speed with its unit and the other unit', async () => {
  await renderApp();

  await enterText('Average speed', '65');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '65 miles per hour, 104.6 km/h',
  });
});

test.each([
  ['increment', '66'],
  ['decrement', '64'],
])("a screen reader's %s action sets 65 to %s", async (actionName, expected) => {
  await renderApp();
  await enterText('Average speed', '65');

  await act(async () =>
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );

  expect(screen.getByLabelText('Average speed')).toHaveDisplayValue(expected);
});

test.each(['About Distance', 'Keypad for Distance', 'New trip'])(
  "Android's Back closes the popup that %j opens",
  async (label) => {
    await renderApp();
    await pressLabel(label);

    await act(async () => fireEvent(screen.getByTestId('popup-backdrop'), 'requestClose'));

    expect(screen.queryByTestId('popup-backdrop')).toBeNull();
  },
);
