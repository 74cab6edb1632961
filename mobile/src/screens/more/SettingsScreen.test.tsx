import { enterText, pressLabel } from '@test/renderApp';
import { renderMore } from '@test/renderMore';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

test('a change is saved at once', async () => {
  const { storage } = await renderMore(['Settings']);

  await enterText('Default chart increment', '10');

  expect(JSON.parse(storage.entries.get('settings'))).toEqual({
    defaultUnit: 'mi',
    defaultIncrement: 10,
  });
});

test('typing an increment of 75 saves neither it nor the 7 before it', async () => {
  const { storage } = await renderMore(['Settings']);

  await enterText('Default chart increment', '7');
  await enterText('Default chart increment', '75');

  expect(screen.getByText('Enter a step from 1 to 50 mph.')).toBeVisible();
  expect(JSON.parse(storage.entries.get('settings')).defaultIncrement).toBe(5);
});

test('a failed save says so', async () => {
  const { storage } = await renderMore(['Settings']);
  storage.setItem.mockImplementation(async (key) => {
    if (key === 'settings') throw new Error('Disk full');
  });

  await pressLabel('Kilometres');

  expect(screen.getByText(/Couldn’t save your settings/)).toBeVisible();
});
