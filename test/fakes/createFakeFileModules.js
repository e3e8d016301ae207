const CACHE_DIRECTORY = '/data/app cache';
const DOCUMENT_URI = 'content://documents/1';
const OPERATION_CANCELED = 'OPERATION_CANCELED';

function toPath(pathOrUri) {
  return pathOrUri.startsWith('file://') ? decodeURI(pathOrUri.slice('file://'.length)) : pathOrUri;
}

/** Drops a leading byte-order mark from text, as React Native does on iOS. */
function decodeData(data, encoding) {
  return encoding === 'base64'
    ? Buffer.from(data, 'base64').toString()
    : data.replace(/^\uFEFF/, '');
}

/** The error with which the picker rejects when the user closes its dialog. */
export function createCancellationError() {
  return Object.assign(new Error('user canceled the document picker'), {
    code: OPERATION_CANCELED,
  });
}

/**
 * @react-native-documents/picker and react-native-file-access over `cacheEntries`, a Map from path
 * to text (null for a directory). The user picks a document that contains `documentText`.
 */
export function createFakeFileModules({ documentText }) {
  const cacheEntries = new Map();
  const savedDocuments = [];
  const readEntry = pathOrUri => cacheEntries.get(toPath(pathOrUri));

  const pickerModule = {
    errorCodes: { OPERATION_CANCELED },
    pick: jest.fn(async () => [{ uri: DOCUMENT_URI, size: Buffer.byteLength(documentText) }]),
    keepLocalCopy: jest.fn(async ({ files: [{ uri, fileName }] }) => {
      const directory = `${CACHE_DIRECTORY}/${crypto.randomUUID()}`;
      const path = `${directory}/${fileName}`;
      cacheEntries.set(directory, null).set(path, documentText);
      return [{ status: 'success', sourceUri: uri, localUri: encodeURI(`file://${path}`) }];
    }),
    saveDocuments: jest.fn(async ({ sourceUris: [sourceUri], fileName, mimeType }) => {
      savedDocuments.push({ fileName, mimeType, text: readEntry(sourceUri) });
      return [{ uri: DOCUMENT_URI, name: fileName, error: null }];
    }),
  };

  const fileAccessModule = {
    Dirs: { CacheDir: CACHE_DIRECTORY },
    FileSystem: {
      readFile: jest.fn(async path => readEntry(path)),
      stat: async path => ({ size: Buffer.byteLength(readEntry(path)) }),
      ls: async path => [...cacheEntries.keys()].map(entryPath => entryPath.slice(path.length + 1)),
      async writeFile(path, data, encoding) {
        cacheEntries.set(toPath(path), decodeData(data, encoding));
      },
      async appendFile(path, data, encoding) {
        cacheEntries.set(toPath(path), readEntry(path) + decodeData(data, encoding));
      },
      unlink: jest.fn(async path => {
        [...cacheEntries.keys()]
          .filter(entryPath => entryPath.startsWith(toPath(path)))
          .forEach(entryPath => cacheEntries.delete(entryPath));
      }),
    },
  };

  return { pickerModule, fileAccessModule, cacheEntries, savedDocuments };
}
