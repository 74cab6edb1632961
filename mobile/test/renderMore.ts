import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressLabel, renderApp } from './renderApp';

async function pressText(text) {
  await act(async () => fireEvent.press(screen.getByText(text)));
}

/** Mounts the app, opens the More tab and presses each of `rowTitles` in turn. */
export async function renderMore(rowTitles, serviceOverrides = {}) {
  const services = await renderApp(serviceOverrides);
  await pressLabel('More');
  for (const title of rowTitles) await pressText(title);
  return services;
}
