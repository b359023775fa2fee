import type { KeyValueStorage, MediaFiles, TokenStore } from '@/services';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    clearToken: async () => void (storedToken = null),
  };
}

export interface MemoryFileSystem extends MediaFiles {
  /** The content of each file, by URI. */
  files: Map<string, string>;
  /** Creates a file with unique content in the cache directory, and returns its URI. */
  createTemporaryFile(extension: string): string;
}

export function createMemoryFileSystem(): MemoryFileSystem {
  const files = new Map<string, string>();
  let fileCount = 0;
  const resolveUri = (relativePath: string) => `file:///documents/${relativePath}`;

  function readFile(uri: string): string {
    const content = files.get(uri);
    if (content === undefined) throw new Error(`No file at ${uri}`);
    return content;
  }

  function createTemporaryFile(extension: string, content = `content ${fileCount}`): string {
    fileCount += 1;
    const uri = `file:///cache/${fileCount}.${extension}`;
    files.set(uri, content);
    return uri;
  }

  return {
    files,
    createTemporaryFile,
    resolveUri,
    copyToDocuments: async (sourceUri, relativePath) =>
      void files.set(resolveUri(relativePath), readFile(sourceUri)),
    hasFile: async (uri) => files.has(uri),
    deleteFile: async (uri) => void files.delete(uri),
    downscalePhoto: async (uri, maxSizePx) =>
      createTemporaryFile('jpg', `${readFile(uri)} at ${maxSizePx} px`),
    appendToForm: async (form, fieldName, uri, type) =>
      form.append(fieldName, new Blob([readFile(uri)], { type })),
  };
}
