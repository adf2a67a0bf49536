import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/dev/testing/createTestServices';
import { pressControl, renderApp } from '@/dev/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a screen that throws shows the error screen, and Try again recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { audioRoute } = await renderApp('/');
  jest.spyOn(audioRoute, 'subscribe').mockImplementationOnce(() => {
    throw new Error('subscribe failed.');
  });
  await pressControl('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.getByRole('button', { name: /^(Back|Settings)$/ })).toBeOnTheScreen();
});

test('the app opens when storage cannot be read', async () => {
  const services = createTestServices();
  services.keyValueStore.isReadFailing = true;
  await renderApp('/', services);
  expect(screen.getByRole('button', { name: 'Start check' })).toBeEnabled();
});

test('launching does not ask for the microphone', async () => {
  const { microphone } = await renderApp('/');
  expect(microphone.permissionRequestCount).toBe(0);
});

test('a link to an unknown path opens the Check tab', async () => {
  await renderApp('/no-such-screen');
  expect(screen.getByRole('button', { name: 'Start check' })).toBeOnTheScreen();
});
