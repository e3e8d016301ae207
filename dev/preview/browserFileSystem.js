/** Resolves to the chosen File, or to null if the user closes the dialog. */
function pickFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** The result of createFileSystem, on a file input and a download. */
export const browserFileSystem = {
  async pickTextFile({ maxByteCount }) {
    const file = await pickFile();
    if (file === null) {
      return { status: 'cancelled' };
    }
    if (file.size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    return { status: 'read', text: await file.text() };
  },

  async saveTextFile({ fileName, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return { status: 'saved' };
  },

  // A download leaves no temporary file.
  async clearCache() {},
};
