import { enterText, pressLabel, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function openResults() {
  const services = await renderApp();
  await enterText('Distance', '300');
  await enterText('Average speed', '60');
  await pressLabel('Calculate');
  return services;
}

test('sharing hands the arrival to the share sheet as text', async () => {
  const { shareText } = await openResults();

  await pressLabel('Share arrival');

  expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/^There by .*300 mi at 60 mph/s));
});

test('a share sheet that fails to open is reported', async () => {
  const { shareText } = await openResults();
  shareText.mockRejectedValueOnce(new Error('No activity found'));

  await pressLabel('Share arrival');

  expect(screen.getByText('Couldn’t open sharing. Try again.')).toBeVisible();
});
