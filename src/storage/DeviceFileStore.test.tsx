/** Runs expo-file-system's JavaScript over the in-memory native module that the package ships. */
import { shareAsync } from 'expo-sharing';

import { captureSupport } from '@/modules/capture-support';

import { DeviceFileStore } from './DeviceFileStore';
import { withOpenFile } from './FileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('@/modules/capture-support', () => ({
  captureSupport: { excludeFromBackup: jest.fn() },
}));

const ROOT_URI = 'file:///mock/document/recordings';
const PATH = 'take/original/Take 1.wav';
const fileStore = new DeviceFileStore();

beforeEach(() => {
  fileStore.removeDirectory('take');
  const file = fileStore.createFile(PATH);
  file.write(0, Uint8Array.of(1, 2, 3, 4));
  file.close();
});

test('a write at an offset leaves the rest of the file', () => {
  const bytes = withOpenFile(fileStore, PATH, (file) => {
    file.write(1, Uint8Array.of(9));
    return file.read(0, 10);
  });
  expect([...bytes]).toEqual([1, 9, 3, 4]);
});

test('a missing file has no size and cannot be opened', () => {
  expect(fileStore.getByteCount('take/none.wav')).toBeNull();
  expect(() => fileStore.openFile('take/none.wav')).toThrow('take/none.wav');
});

test('a renamed file is listed under its new name', () => {
  fileStore.renameFile(PATH, 'take/original/Encore.wav');
  expect(fileStore.listFiles('take/original')).toEqual(['take/original/Encore.wav']);
});

test('a listed name is not percent-encoded', () => {
  expect(fileStore.listFiles('take/original')).toEqual([PATH]);
});

test('removing a directory removes its files', () => {
  fileStore.removeDirectory('take');
  expect(fileStore.getByteCount(PATH)).toBeNull();
});

test('the playback URI has no percent escape', () => {
  expect(fileStore.getPlaybackUri('take/Café 下北沢.wav')).toBe(`${ROOT_URI}/take/Café 下北沢.wav`);
});

test('the share sheet gets a valid URL and the type', async () => {
  await fileStore.shareFile(PATH, 'audio/wav');
  expect(shareAsync).toHaveBeenCalledWith(`${ROOT_URI}/take/original/Take%201.wav`, {
    mimeType: 'audio/wav',
  });
});

test('the files are excluded from backup', () => {
  expect(captureSupport.excludeFromBackup).toHaveBeenCalledWith(expect.stringContaining(ROOT_URI));
});
