import { fireEvent, screen } from '@testing-library/react-native';

import {
  createPcmNoise,
  createRecordingServices,
  listTakes,
  LOW_SAMPLE_RATE,
  recordTake,
} from '@/dev/testing/recordingFixtures';
import {
  advanceTime,
  pressControl,
  renderApp,
  runAndSettle,
  setAppState,
} from '@/dev/testing/renderApp';
import { getEntitlementStore } from '@/src/billing/EntitlementStore';

jest.useFakeTimers();

async function recordWithFull(durationSec = 30) {
  const services = createRecordingServices();
  await getEntitlementStore(services).grant({ transactionId: 'test' });
  const take = await recordTake(services, [createPcmNoise(durationSec * LOW_SAMPLE_RATE, 1)]);
  return { services, take };
}

async function renderTakeScreen() {
  const { services, take } = await recordWithFull();
  await renderApp(`/record/${take.id}`, services);
  return { services, take };
}

async function renameTake(title: string): Promise<void> {
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), title);
  await pressControl('Save');
}

describe('playback', () => {
  test('streams the take’s file on the shared context', async () => {
    const { services, take } = await renderTakeScreen();
    await pressControl('Play');
    expect(services.audioTag.isPlaying).toBe(true);
    expect(services.audioTag.props.source).toBe(`file:///${take.filePath}`);
    expect(services.audioTag.props.context).toBe(services.playedSounds[0].context);
  });

  test('resumes where it was paused', async () => {
    const { audioTag } = (await renderTakeScreen()).services;
    await pressControl('Play');
    await runAndSettle(() => audioTag.props.onPositionChange(12));
    await pressControl('Pause');
    await pressControl('Play');
    expect(audioTag.positionSec).toBe(12);
  });

  test('skips by ten seconds, and not before the start', async () => {
    const { audioTag } = (await renderTakeScreen()).services;
    await pressControl('Play');
    await pressControl('Back 10 seconds');
    await pressControl('Forward 10 seconds');
    expect(audioTag.positionSec).toBe(10);
  });

  test.each([
    ['the take ends', ({ audioTag }) => runAndSettle(() => audioTag.reachEnd())],
    [
      'headphones are unplugged',
      ({ audioRoute }) => runAndSettle(() => audioRoute.setHeadphonesConnected(false)),
    ],
    ['a call comes in', ({ audioOutput }) => runAndSettle(() => audioOutput.interrupt())],
    ['the tab is left', () => pressControl('Tools', 'tab')],
    ['the app goes to the background', () => setAppState('background')],
  ])('stops and releases the output when %s', async (_cause, causeStop) => {
    const { services } = await renderTakeScreen();
    services.audioRoute.setHeadphonesConnected(true);
    await pressControl('Play');
    await causeStop(services);
    await advanceTime(1000);
    expect(services.audioTag.isPlaying).toBe(false);
    expect(services.audioOutput.leaseCount).toBe(0);
  });

  test('stops when a take starts', async () => {
    const { audioTag } = await renderApp('/record', (await recordWithFull()).services);
    await pressControl('Play');
    await pressControl('Start recording');
    expect(audioTag.isPlaying).toBe(false);
  });
});

test('acceptance 4: after a refund, Normalize is disabled with the reason on a 6-minute take', async () => {
  const { services } = await recordWithFull(360);
  await renderApp('/record', services);
  expect(screen.getByRole('button', { name: 'Normalize' })).toBeEnabled();

  await pressControl('Settings');
  await pressControl('Restore Purchases');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Normalize' })).toBeDisabled();
  expect(screen.getByText('Free Normalize stops at 5 minutes.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
});

test('Normalize shows its progress, then its result', async () => {
  await renderTakeScreen();
  await pressControl('Normalize');
  expect(screen.getByRole('progressbar', { name: 'Normalizing' })).toBeOnTheScreen();
  await advanceTime(100);
  expect(screen.getByText('Peak at −1 dBFS')).toBeOnTheScreen();
});

test('the shared file carries the take’s title', async () => {
  const { services, take } = await renderTakeScreen();
  await renameTake('  Café / 下北沢 ');
  await pressControl('Share take');
  expect(services.fileStore.sharedPaths).toEqual([`${take.id}/original/Café 下北沢.wav`]);
});

test('a blank name is refused', async () => {
  await renderTakeScreen();
  await renameTake('  ');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('a name that cannot be stored stays in the field', async () => {
  const { services } = await renderTakeScreen();
  services.keyValueStore.remainingWriteCount = 0;
  await renameTake('Encore');
  expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Encore')).toBeOnTheScreen();
});

test('a cancelled Delete keeps the take', async () => {
  const { services } = await renderTakeScreen();
  await pressControl('Delete take');
  await pressControl('Cancel');
  expect(listTakes(services)).toHaveLength(1);
});

test('a confirmed Delete removes the files and returns to the list', async () => {
  const { services } = await renderTakeScreen();
  await pressControl('Delete take');
  await pressControl('Delete');
  expect(services.fileStore.files.size).toBe(0);
  expect(screen.getByText('No takes yet')).toBeOnTheScreen();
});

test('a missing file has its own state', async () => {
  const { services, take } = await recordWithFull();
  services.fileStore.removeDirectory(take.id);
  await renderApp('/record', services);
  expect(screen.getByText(/file is missing/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test('a damaged header can be repaired', async () => {
  const { services, take } = await recordWithFull();
  services.fileStore.files.get(take.filePath).write(0, new Uint8Array(44));
  await renderApp('/record', services);
  await pressControl('Repair');
  expect(screen.getByText('−0:30')).toBeOnTheScreen();
});
