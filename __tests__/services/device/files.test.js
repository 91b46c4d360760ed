import { Buffer } from 'node:buffer';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { files } from '../../../src/services/device/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  FileMode: { Append: 'wa' },
  Paths: {},
}));

async function openTemporaryFile() {
  const handle = { writeBytes: jest.fn(), close: jest.fn() };
  File.mockImplementation(() => ({ create: jest.fn(), open: () => handle }));
  return { file: await files.createTemporaryFile('backup.flipsign'), handle };
}

describe('files', () => {
  it('passes a slice of a Buffer to the native module as a plain Uint8Array', async () => {
    const { file, handle } = await openTemporaryFile();

    await file.append(Buffer.from([1, 2, 3, 4]).subarray(1, 3));

    const [bytes] = handle.writeBytes.mock.lastCall;
    expect(bytes.constructor.name).toBe('Uint8Array');
    expect([...bytes]).toEqual([2, 3]);
  });

  it('writes text as UTF-8 and keeps its byte order mark', async () => {
    const { file, handle } = await openTemporaryFile();

    await file.append('\uFEFFé');

    expect([...handle.writeBytes.mock.lastCall[0]]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
  });

  it('closes the handle when a write fails', async () => {
    const { file, handle } = await openTemporaryFile();
    handle.writeBytes.mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await expect(file.append('row')).rejects.toThrow('No space left on device');
    expect(handle.close).toHaveBeenCalledTimes(1);
  });

  it('resolves to null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });
});
