import { createFailureInjector } from './createFailureInjector';

/**
 * The result of createFileSystem. Saved files are recorded in `savedFiles`. The user cancels the
 * picker until `setPickedFile` is called, and confirms the save dialog until `cancelSaving`.
 */
export function createFakeFileSystem() {
  const { throwIfFailing, failureControls } = createFailureInjector('fileSystem');
  const savedFiles = [];
  let pickedFile = null;
  let isSavingCancelled = false;
  let isCacheCleared = false;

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
    ...failureControls,
  };
}
