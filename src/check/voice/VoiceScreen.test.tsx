import { screen } from '@testing-library/react-native';

import {
  completeRun,
  createQuietRoom,
  createSpeechInRoom,
  emitSamples,
} from '@/dev/testing/checkFlows';
import { createTestServices } from '@/dev/testing/createTestServices';
import { pressControl, renderApp } from '@/dev/testing/renderApp';

async function recordVoice(samples, services = createTestServices()) {
  await renderApp('/voice', services);
  await pressControl(/^Record (my voice|again)$/);
  await emitSamples(services, samples);
  return services;
}

test('a profile survives a restart with its date', async () => {
  const services = await recordVoice(createSpeechInRoom(10));
  screen.unmount();
  await renderApp('/voice', createTestServices({ restartOf: services }));
  expect(screen.getByText(/^Today at/)).toBeOnTheScreen();
});

test('silence is refused with the reason, and the earlier profile stays', async () => {
  const services = await recordVoice(createSpeechInRoom(10));
  await pressControl('Record again');
  await emitSamples(services, createQuietRoom(10));
  expect(screen.getByText(/No voice was heard/)).toBeOnTheScreen();
  expect(screen.getByText(/^Today at/)).toBeOnTheScreen();
});

test('a failed write can be repeated without recording again', async () => {
  const services = createTestServices();
  services.keyValueStore.remainingWriteCount = 0;
  await recordVoice(createSpeechInRoom(10), services);
  services.keyValueStore.remainingWriteCount = Infinity;
  await pressControl('Save again');
  expect(screen.getByText(/^Today at/)).toBeOnTheScreen();
});

test('a profile is deleted after a confirmation', async () => {
  await recordVoice(createSpeechInRoom(10));
  await pressControl('Delete my voice');
  await pressControl('Delete');
  expect(screen.getByText('Register your voice')).toBeOnTheScreen();
});

test('a profile makes a check report on the voice', async () => {
  const services = await recordVoice(createSpeechInRoom(10));
  await pressControl('Back');
  await pressControl('Start check');
  await completeRun(services, { voice: createSpeechInRoom(10) });
  expect(screen.getByText('Voice sounds as registered')).toBeOnTheScreen();
});
