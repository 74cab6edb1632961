import { renderMore } from '@test/renderMore';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

test('About shows the build’s version', async () => {
  await renderMore(['About']);

  expect(screen.getByText('Version 1.2.3')).toBeVisible();
});

test('a credit opens its page', async () => {
  const { links } = await renderMore(['About', 'OpenStreetMap']);

  expect(links.openWebPage).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
