import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/dev/testing/createTestServices';
import { advanceTime, pressControl, renderApp, runAndSettle } from '@/dev/testing/renderApp';

const FULL_VERSION_TEXT = 'Everything is unlocked, also offline.';

test('the store’s price is on the Buy button', async () => {
  await renderApp('/settings');
  expect(screen.getByRole('button', { name: 'Get Full version · $9.99' })).toBeOnTheScreen();
});

test('acceptance 10: Restore Purchases unlocks Full on a new phone', async () => {
  const services = createTestServices();
  services.billing.isOwned = true;
  await renderApp('/settings', services);
  expect(screen.queryByText(FULL_VERSION_TEXT)).toBeNull();

  await pressControl('Restore Purchases');

  expect(screen.getByText(FULL_VERSION_TEXT)).toBeOnTheScreen();
});

test('a purchase survives a restart with the store unreachable', async () => {
  const services = await renderApp('/settings');
  await pressControl(/Get Full version/);
  screen.unmount();

  const restartedServices = createTestServices({ restartOf: services });
  restartedServices.billing.failMode = 'unreachable';
  await renderApp('/settings', restartedServices);

  expect(screen.getByText(FULL_VERSION_TEXT)).toBeOnTheScreen();
});

test('a store that does not answer is reported after 15 s', async () => {
  const { billing } = await renderApp('/settings');
  billing.failMode = 'unreachable';
  await pressControl(/Get Full version/);

  await advanceTime(14_900);
  expect(screen.queryByText('Store unreachable, try later')).toBeNull();
  await advanceTime(100);
  expect(screen.getByText('Store unreachable, try later')).toBeOnTheScreen();
});

test('headphone status follows the route', async () => {
  const { audioRoute } = await renderApp('/settings');
  expect(screen.getByText('Not connected')).toBeOnTheScreen();

  await runAndSettle(() => audioRoute.setHeadphonesConnected(true));

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('the appearance survives a restart', async () => {
  const services = await renderApp('/settings');
  await pressControl('Dark', 'radio');
  screen.unmount();

  await renderApp('/settings', createTestServices({ restartOf: services }));

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a setting that cannot be stored is reported', async () => {
  const { keyValueStore } = await renderApp('/settings');
  keyValueStore.remainingWriteCount = 0;

  await pressControl('Dark', 'radio');

  expect(screen.getByText(/Could not save your settings/)).toBeOnTheScreen();
});

test('About says that the app is not a sound level meter', async () => {
  await renderApp('/');
  await pressControl('Settings');
  await pressControl('About Howlscout');
  expect(screen.getByText('Not a sound level meter')).toBeOnTheScreen();
});
