import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

const getTemporaryDirectory = () => new Directory(Paths.cache, 'temporary');

async function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/** Expo's native bridge rejects subclasses of Uint8Array, such as the Buffer a cipher returns. */
function toPlainBytes(content) {
  return typeof content === 'string'
    ? new TextEncoder().encode(content)
    : new Uint8Array(content.buffer, content.byteOffset, content.byteLength);
}

/** On iOS a full disk is a catchable error through a handle, but not through `File.write`. */
async function appendToFile(file, content) {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(toPlainBytes(content));
  } finally {
    handle.close();
  }
}

export const files = {
  /** Creates an empty file in the cache, replacing any temporary file with the same `name`. */
  async createTemporaryFile(name) {
    const file = new File(getTemporaryDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    return {
      uri: file.uri,
      append: (content) => appendToFile(file, content),
      delete: () => deleteIfExists(file),
    };
  },

  clearTemporaryFiles: () => deleteIfExists(getTemporaryDirectory()),

  /** Resolves to null when cancelled. `delete` removes the picker's copy, never the original. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const copy = new File(assets[0].uri);
    return {
      name: assets[0].name,
      // An Android document provider may omit the size, so it is read from the copy.
      size: copy.size,
      readBytes: () => copy.bytes(),
      delete: () => deleteIfExists(copy),
    };
  },
};
