/** `sharedFiles` lists `{ name, bytes, mimeType, title }`, read from `files` at share time. */
export function createFakeSharing(files) {
  const sharedFiles = [];

  return {
    sharedFiles,
    async shareFile(uri, { mimeType, title }) {
      sharedFiles.push({ ...files.readFile(uri), mimeType, title });
    },
  };
}
