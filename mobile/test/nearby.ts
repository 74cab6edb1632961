import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressLabel, renderApp } from './renderApp';

/** Mounts the app on Nearby with its map laid out, and returns the services. */
export async function renderNearby(serviceOverrides = {}) {
  const services = await renderApp(serviceOverrides);
  await pressLabel('Maps');
  await pressLabel('Nearby');
  const layout = { width: 390, height: 780 };
  await act(async () =>
    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } }),
  );
  return services;
}
