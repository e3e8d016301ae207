import {
  createCancellationError,
  createFakeFileModules,
} from '../../../test/fakes/createFakeFileModules';
import { createFileSystem } from './createFileSystem';

const FIVE_BYTE_TEXT = 'café';
const FILE = { fileName: 'data.json', mimeType: 'application/json', text: '{}' };

function createTestFileSystem() {
  const modules = createFakeFileModules({ documentText: FIVE_BYTE_TEXT });
  return { ...modules, fileSystem: createFileSystem(modules) };
}

describe('pickTextFile', () => {
  test('returns the text of a file of exactly maxByteCount', async () => {
    const { fileSystem } = createTestFileSystem();

    const result = await fileSystem.pickTextFile({ maxByteCount: 5 });

    expect(result).toEqual({ status: 'read', text: 'café' });
  });

  test('resolves to "cancelled" when the user closes the dialog', async () => {
    const { fileSystem, pickerModule } = createTestFileSystem();
    pickerModule.pick.mockRejectedValue(createCancellationError());

    expect(await fileSystem.pickTextFile({ maxByteCount: 5 })).toEqual({ status: 'cancelled' });
  });

  test('refuses a file over maxByteCount without copying it', async () => {
    const { fileSystem, pickerModule } = createTestFileSystem();

    const result = await fileSystem.pickTextFile({ maxByteCount: 4 });

    expect(result).toEqual({ status: 'tooLarge' });
    expect(pickerModule.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('refuses an oversized file of unreported size without reading it', async () => {
    const { fileSystem, pickerModule, fileAccessModule } = createTestFileSystem();
    pickerModule.pick.mockResolvedValue([{ uri: 'content://documents/1', size: null }]);

    const result = await fileSystem.pickTextFile({ maxByteCount: 4 });

    expect(result).toEqual({ status: 'tooLarge' });
    expect(fileAccessModule.FileSystem.readFile).not.toHaveBeenCalled();
  });

  test('rejects when keepLocalCopy resolves to an error', async () => {
    const { fileSystem, pickerModule } = createTestFileSystem();
    pickerModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(fileSystem.pickTextFile({ maxByteCount: 5 })).rejects.toThrow('ENOSPC');
  });

  test('removes the local copy and its directory', async () => {
    const { fileSystem, cacheEntries } = createTestFileSystem();

    await fileSystem.pickTextFile({ maxByteCount: 5 });

    expect(cacheEntries.size).toBe(0);
  });

  test('removes the local copy when reading fails', async () => {
    const { fileSystem, fileAccessModule, cacheEntries } = createTestFileSystem();
    fileAccessModule.FileSystem.readFile.mockRejectedValue(new Error('EIO'));

    await expect(fileSystem.pickTextFile({ maxByteCount: 5 })).rejects.toThrow('EIO');

    expect(cacheEntries.size).toBe(0);
  });

  test('returns the text when the local copy cannot be removed', async () => {
    const { fileSystem, fileAccessModule } = createTestFileSystem();
    fileAccessModule.FileSystem.unlink.mockRejectedValue(new Error('EBUSY'));

    expect(await fileSystem.pickTextFile({ maxByteCount: 5 })).toMatchObject({ text: 'café' });
  });
});

describe('saveTextFile', () => {
  test('returns the status "saved"', async () => {
    const { fileSystem } = createTestFileSystem();

    const result = await fileSystem.saveTextFile(FILE);

    expect(result).toEqual({ status: 'saved' });
  });

  test('saves the text under fileName', async () => {
    const { fileSystem, savedDocuments } = createTestFileSystem();

    await fileSystem.saveTextFile(FILE);

    expect(savedDocuments).toEqual([FILE]);
  });

  test('keeps a leading byte-order mark', async () => {
    const { fileSystem, savedDocuments } = createTestFileSystem();

    await fileSystem.saveTextFile({ ...FILE, text: '\uFEFFcafé' });

    expect(savedDocuments[0].text).toBe('\uFEFFcafé');
  });

  test('passes a percent-encoded file URI to saveDocuments', async () => {
    const { fileSystem, pickerModule } = createTestFileSystem();

    await fileSystem.saveTextFile(FILE);

    expect(pickerModule.saveDocuments).toHaveBeenCalledWith(
      expect.objectContaining({ sourceUris: ['file:///data/app%20cache/data.json'] }),
    );
  });

  test('resolves to "cancelled" when the user closes the dialog', async () => {
    const { fileSystem, pickerModule } = createTestFileSystem();
    pickerModule.saveDocuments.mockRejectedValue(createCancellationError());

    expect(await fileSystem.saveTextFile(FILE)).toEqual({ status: 'cancelled' });
  });

  test('rejects when saveDocuments resolves to an error', async () => {
    const { fileSystem, pickerModule } = createTestFileSystem();
    pickerModule.saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

    await expect(fileSystem.saveTextFile(FILE)).rejects.toThrow('No output stream');
  });

  test('removes the temporary file after saving', async () => {
    const { fileSystem, cacheEntries } = createTestFileSystem();

    await fileSystem.saveTextFile(FILE);

    expect(cacheEntries.size).toBe(0);
  });

  test('removes the temporary file after a cancellation', async () => {
    const { fileSystem, pickerModule, cacheEntries } = createTestFileSystem();
    pickerModule.saveDocuments.mockRejectedValue(createCancellationError());

    await fileSystem.saveTextFile(FILE);

    expect(cacheEntries.size).toBe(0);
  });
});

describe('clearCache', () => {
  test('removes the file of an interrupted export', async () => {
    const { fileSystem, cacheEntries } = createTestFileSystem();
    cacheEntries.set('/data/app cache/data.json', '{}');

    await fileSystem.clearCache();

    expect(cacheEntries.size).toBe(0);
  });

  test('resolves when the directory cannot be listed', async () => {
    const { fileSystem, fileAccessModule } = createTestFileSystem();
    fileAccessModule.FileSystem.ls = () => Promise.reject(new Error('Injected failure in ls'));

    await expect(fileSystem.clearCache()).resolves.toBeUndefined();
  });
});
