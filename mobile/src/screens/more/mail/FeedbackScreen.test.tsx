import { enterText, pressLabel } from '@test/renderApp';
import { renderMore } from '@test/renderMore';
import { screen } from '@testing-library/react-native';

jest.useFakeTimers();

async function renderFeedback(message, serviceOverrides) {
  const services = await renderMore(['Feedback'], serviceOverrides);
  await enterText('Message', message);
  return services;
}

const getMainAction = () =>
  screen.getAllByRole('button', { name: /^(Open mail app|Copy message)$/ })[0];

test('the composer opens with the message, the reply address and the version', async () => {
  const { links } = await renderFeedback('Gas & tolls');
  await enterText('Reply address', 'driver@example.com ');

  await pressLabel('Open mail app');

  expect(decodeURIComponent(links.openUrl.mock.lastCall[0])).toBe(
    'mailto:contact@example.com?subject=Thereby feedback&body=Gas & tolls\r\n\r\nReply to: driver@example.com\r\nThereby 1.2.3',
  );
});

test.each(['Open mail app', 'Copy message'])('%s refuses a blank message', async (label) => {
  const { links, copyText } = await renderFeedback(' ');

  await pressLabel(label);

  expect(screen.getByText('Write your message first.')).toBeVisible();
  expect([...links.openUrl.mock.calls, ...copyText.mock.calls]).toEqual([]);
});

test('a message that is too long to mail is refused and kept', async () => {
  await renderFeedback('a'.repeat(2010));

  await pressLabel('Open mail app');

  expect(screen.getByText(/Up to 2000 characters. Remove 10/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2010));
});

test('a message that is too long to mail is copied whole', async () => {
  const { copyText } = await renderFeedback('a'.repeat(5000));

  await pressLabel('Copy message');

  expect(copyText.mock.lastCall[0]).toContain('a'.repeat(5000));
});

test.each([
  ['Open mail app', 'an app handles mail', async () => true],
  ['Copy message', 'no app handles mail', async () => false],
  ['Copy message', 'the check for a mail app fails', () => Promise.reject(new Error('Refused'))],
])('%s is the main action when %s', async (expectedLabel, _condition, canOpenUrl) => {
  await renderFeedback('Hello', { links: { canOpenUrl } });

  expect(getMainAction()).toHaveAccessibleName(expectedLabel);
});

test('Copy message becomes the main action when the mail app fails to open', async () => {
  const { links } = await renderFeedback('Hello');
  links.openUrl.mockRejectedValue(new Error('No activity'));

  await pressLabel('Open mail app');

  expect(getMainAction()).toHaveAccessibleName('Copy message');
});

describe.each(['Open mail app', 'Copy message'])('after %s', (label) => {
  test('Back leaves without a question', async () => {
    await renderFeedback('Hello');
    await pressLabel(label);

    await pressLabel('Back');

    expect(screen.getByText('Share app')).toBeVisible();
  });

  test('Back asks when the message has changed since', async () => {
    await renderFeedback('Hello');
    await pressLabel(label);
    await enterText('Message', 'Hello again');

    await pressLabel('Back');

    expect(screen.getByText('Discard your message?')).toBeVisible();
  });

  test('Back asks when that action failed', async () => {
    const { links, copyText } = await renderFeedback('Hello');
    links.openUrl.mockRejectedValue(new Error('No activity'));
    copyText.mockRejectedValue(new Error('No clipboard'));
    await pressLabel(label);

    await pressLabel('Back');

    expect(screen.getByText('Discard your message?')).toBeVisible();
  });
});
