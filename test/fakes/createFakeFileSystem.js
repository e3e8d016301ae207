/**
 * The result of createFileSystem. Saved files are recorded in `savedFiles`. The user cancels the
 * picker until `setPickedFile` is called, and confirms the save dialog until `cancelSaving`.
 */
export function createFakeFileSystem() {
  const savedFiles = [];
  let pickedFile = null;
  let isSavingCancelled = false;
  let isFailing = false;
  let isCacheCleared = false;

  function throwIfFailing(methodName) {
    if (isFailing) {
      throw new Error(`Injected failure in fileSystem.${methodName}`);
    }
  }

  return {
    async pickTextFile({ maxByteCount }) {
      throwIfFailing('pickTextFile');
      if (pickedFile === null) {
        return { status: 'cancelled' };
      }
      const { text, byteCount = text.length } = pickedFile;
      return byteCount > maxByteCount ? { status: 'tooLarge' } : { status: 'read', text };
    },
    async saveTextFile(file) {
      throwIfFailing('saveTextFile');
      if (isSavingCancelled) {
        return { status: 'cancelled' };
      }
      savedFiles.push(file);
      return { status: 'saved' };
    },
    async clearCache() {
      isCacheCleared = true;
    },

    savedFiles,
    isCacheCleared: () => isCacheCleared,
    /** `file` is `{ text, byteCount? }`. */
    setPickedFile(file) {
      pickedFile = file;
    },
    cancelSaving() {
      isSavingCancelled = true;
    },
    failCalls() {
      isFailing = true;
    },
  };
}
