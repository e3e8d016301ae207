const LOCAL_COPY_NAME = 'picked-file';
const BYTE_ORDER_MARK = '\uFEFF';
const BYTE_ORDER_MARK_BASE64 = '77u/';

/**
 * Adapts @react-native-documents/picker (`pickerModule`) and react-native-file-access
 * (`fileAccessModule`). `pickTextFile` and `saveTextFile` open a system dialog, resolve to
 * `{ status: 'cancelled' }` if the user closes it, and reject on an I/O failure.
 */
export function createFileSystem({ pickerModule, fileAccessModule }) {
  const { Dirs, FileSystem } = fileAccessModule;

  function handleCancellation(error) {
    if (error.code !== pickerModule.errorCodes.OPERATION_CANCELED) {
      throw error;
    }
    return { status: 'cancelled' };
  }

  /** Ignores a failure, because the system eventually clears the cache directory. */
  function removeFromCache(path) {
    return FileSystem.unlink(path).catch(() => {});
  }

  /** Never rejects. An export stays in the cache if the app is terminated during its dialog. */
  async function clearCache() {
    const names = await FileSystem.ls(Dirs.CacheDir).catch(() => []);
    await Promise.all(names.map(name => removeFromCache(`${Dirs.CacheDir}/${name}`)));
  }

  async function writeText(path, text) {
    if (text.startsWith(BYTE_ORDER_MARK)) {
      // On iOS, React Native drops a leading byte-order mark from a string argument.
      await FileSystem.writeFile(path, BYTE_ORDER_MARK_BASE64, 'base64');
      await FileSystem.appendFile(path, text.slice(BYTE_ORDER_MARK.length));
    } else {
      await FileSystem.writeFile(path, text);
    }
  }

  async function copyToCache(uri) {
    const [copy] = await pickerModule.keepLocalCopy({
      files: [{ uri, fileName: LOCAL_COPY_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return copy.localUri;
  }

  /** Resolves to `{ status: 'read', text }`, or to `{ status: 'tooLarge' }` without reading. */
  async function pickTextFile({ maxByteCount }) {
    // No type filter: Android providers report a JSON file under several MIME types.
    const [{ uri, size }] = await pickerModule.pick();
    if (size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    const localUri = await copyToCache(uri);
    try {
      if (size === null && (await FileSystem.stat(localUri)).size > maxByteCount) {
        return { status: 'tooLarge' };
      }
      return { status: 'read', text: await FileSystem.readFile(localUri) };
    } finally {
      // keepLocalCopy creates a directory for each copy.
      await removeFromCache(localUri.slice(0, localUri.lastIndexOf('/')));
    }
  }

  /** Resolves to `{ status: 'saved' }` once `text` is at the location that the user chose. */
  async function saveTextFile({ fileName, mimeType, text }) {
    const path = `${Dirs.CacheDir}/${fileName}`;
    try {
      await writeText(path, text);
      const [{ error }] = await pickerModule.saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName,
        mimeType,
        copy: true,
      });
      if (error) {
        throw new Error(`saveDocuments failed: ${error}`);
      }
      return { status: 'saved' };
    } finally {
      await removeFromCache(path);
    }
  }

  return {
    clearCache,
    pickTextFile: options => pickTextFile(options).catch(handleCancellation),
    saveTextFile: file => saveTextFile(file).catch(handleCancellation),
  };
}
