const toBytes = (content) =>
  typeof content === 'string' ? new TextEncoder().encode(content) : Uint8Array.from(content);

function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** In-memory cache directory and document picker. */
export function createFakeFiles() {
  const filesByUri = new Map();
  let nextPickedFile = null;
  let isFailingWrites = false;

  function readFile(uri) {
    if (!filesByUri.has(uri)) throw new Error(`No file exists at ${uri}`);
    const { name, chunks } = filesByUri.get(uri);
    return { name, bytes: concatenateBytes(chunks) };
  }

  function addFile(directory, name, chunks) {
    const uri = `file:///cache/${directory}/${encodeURIComponent(name)}`;
    filesByUri.set(uri, { name, chunks });
    return { uri, delete: async () => void filesByUri.delete(uri) };
  }

  return {
    async createTemporaryFile(name) {
      const chunks = [];
      return {
        ...addFile('temporary', name, chunks),
        async append(content) {
          if (isFailingWrites) throw new Error(`Simulated write failure in ${name}: disk is full`);
          chunks.push(toBytes(content));
        },
      };
    },

    clearTemporaryFiles: async () => filesByUri.clear(),

    async pickFile() {
      if (!nextPickedFile) return null;
      const { name, bytes, size = bytes.length } = nextPickedFile;
      nextPickedFile = null;
      const file = addFile('picked', name, [toBytes(bytes)]);
      return { name, size, readBytes: async () => readFile(file.uri).bytes, delete: file.delete };
    },

    /** Returns `{ name, bytes }`, and throws if no file exists at `uri`. */
    readFile,

    /** Returns the URIs of the temporary files and picked copies that still exist. */
    listUris: () => [...filesByUri.keys()],

    /** Sets the next pick to `{ name, bytes, size? }`. Without this call, a pick is cancelled. */
    setNextPickedFile(file) {
      nextPickedFile = file;
    },

    /** While `isFailing` is true, `append` rejects as it does on a full disk. */
    setFailingWrites(isFailing) {
      isFailingWrites = isFailing;
    },
  };
}
