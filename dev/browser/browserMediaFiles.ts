import { del, entries, set } from 'idb-keyval';

import type { MediaFiles } from '@/services';

import { encodePhoto, fetchBlob } from './canvasPhotos';

const MISSING_FILE_URI = 'data:,';

/** IndexedDB is the document directory, and an object URL is a file URI. */
export async function loadBrowserMediaFiles(): Promise<MediaFiles> {
  const uriByPath = new Map<string, string>();
  for (const [relativePath, file] of await entries<string, Blob>()) {
    uriByPath.set(relativePath, URL.createObjectURL(file));
  }

  return {
    async copyToDocuments(sourceUri, relativePath) {
      const file = await fetchBlob(sourceUri);
      await set(relativePath, file);
      uriByPath.set(relativePath, URL.createObjectURL(file));
    },
    resolveUri: (relativePath) => uriByPath.get(relativePath) ?? MISSING_FILE_URI,
    hasFile: async (uri) => uri !== MISSING_FILE_URI,
    async deleteFile(uri) {
      const [relativePath] = [...uriByPath].find(([, storedUri]) => storedUri === uri) ?? [];
      if (!relativePath) return;
      uriByPath.delete(relativePath);
      await del(relativePath);
    },
    downscalePhoto: async (uri, maxSizePx) =>
      URL.createObjectURL(await encodePhoto(await fetchBlob(uri), maxSizePx)),
    async appendToForm(form, fieldName, uri, type) {
      form.append(fieldName, new File([await fetchBlob(uri)], 'upload', { type }));
    },
  };
}
