import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { files } from '@/device/files';
import { disk } from '@/test/phone/doubles/file-system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const bytesOf = (text: string) => new Uint8Array(Buffer.from(text));
const aFile = (text: string) => ({
  name: 'farm.zip',
  mimeType: 'application/zip',
  bytes: bytesOf(text),
});

test('saves beside a file of the same name, never over it', async () => {
  const first = await files.save(aFile('one'));
  const second = await files.save(aFile('two'));
  expect([first?.name, await first?.text()]).toEqual(['farm.zip', 'one']);
  expect([second?.name, await second?.text()]).toEqual(['farm (2).zip', 'two']);
});

test('a cancelled save is no error', async () => {
  disk.cancelsPicker = true;
  expect(await files.save(aFile('one'))).toBeNull();
});

test('a failed save leaves no half-written file', async () => {
  disk.full = true;
  await expect(files.save(aFile('records'))).rejects.toThrow('No space');
  expect(disk.files.size).toBe(0);
});

test('a picked file keeps the name that the keeper knows it by', async () => {
  disk.files.set('file:///cache/8f3a', bytesOf('37,5'));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({
      canceled: false,
      assets: [{ name: 'log.csv', uri: 'file:///cache/8f3a', lastModified: 0 }],
    })
    .mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await files.pick()).toMatchObject({ name: 'log.csv', size: 4 });
  expect(await files.pick()).toBeNull();
});

test('a file that Windows saved reads as it does in a browser', async () => {
  const bytes = new Uint8Array(Buffer.from('Time,Temp (°C)\n08:00,37.5', 'latin1'));
  const saved = await files.save({ name: 'log.csv', mimeType: 'text/csv', bytes });
  expect(await saved?.text()).toBe('Time,Temp (\ufffdC)\n08:00,37.5');
});

test('shares the latest bytes from a file address', async () => {
  await files.share(aFile('one'));
  await files.share(aFile('two'));
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/farm.zip', {
    mimeType: 'application/zip',
  });
  expect(disk.files.get('file:///cache/farm.zip')).toEqual(bytesOf('two'));
});

test('a snapshot that is cut off leaves the earlier one readable', async () => {
  expect(await files.snapshot.read()).toBeNull();
  await files.snapshot.write(bytesOf('Monday'));
  disk.full = true;
  await expect(files.snapshot.write(bytesOf('Tuesday'))).rejects.toThrow('No space');
  expect(await files.snapshot.read()).toEqual(bytesOf('Monday'));
  disk.full = false;
  await files.snapshot.write(bytesOf('Wednesday'));
  expect(await files.snapshot.read()).toEqual(bytesOf('Wednesday'));
  expect(disk.files.size).toBe(1);
});
