import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createTestServices } from './testServices';

/** Mounts the whole app on the Calculator, and returns its services. */
export async function renderApp(serviceOverrides = {}) {
  const services = createTestServices(serviceOverrides);
  render(<App services={services} />);
  await act(async () => {});
  await screen.findByText('Plan a trip');
  return services;
}

export async function pressLabel(label) {
  await act(async () => fireEvent.press(screen.getAllByLabelText(label)[0]));
}

export async function enterText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
