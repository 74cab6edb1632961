import { renderMore } from '@test/renderMore';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

test('Share app ends its text with the link to the app', async () => {
  const appInfo = {
    version: '1.2.3',
    contactEmail: 'a@example.com',
    appUrl: 'https://example.com/app',
  };

  const { shareText } = await renderMore(['Share app'], { appInfo });

  expect(shareText.mock.lastCall[0]).toMatch(/Thereby.*\nhttps:\/\/example.com\/app$/);
});

test('Share app sends only its text when the build has no link', async () => {
  const { shareText } = await renderMore(['Share app']);

  expect(shareText.mock.lastCall[0]).toMatch(/fuel cost\.$/);
});

test('Share app says so when the share sheet cannot open', async () => {
  await renderMore(['Share app'], { shareText: () => Promise.reject(new Error('No activity')) });

  expect(screen.getByText('Couldn’t open sharing. Try again.')).toBeVisible();
});
