import { renderMore } from '@test/renderMore';

jest.useFakeTimers();

test('Open mail app starts a message to the contact address', async () => {
  const { links } = await renderMore(['Contact', 'Open mail app']);

  expect(links.openUrl).toHaveBeenCalledWith(
    'mailto:contact@example.com?subject=Thereby%201.2.3&body=',
  );
});

test('Copy address copies only the address', async () => {
  const { copyText } = await renderMore(['Contact', 'Copy address']);

  expect(copyText).toHaveBeenCalledWith('contact@example.com');
});
