import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { MediaFiles, MediaType } from '@/services';

const JPEG_QUALITY = 0.85;

const UPLOAD_FILE_NAMES: Record<MediaType, string> = {
  'image/jpeg': 'photo.jpg',
  'audio/mp4': 'story.m4a',
};

/** The manipulator applies the EXIF orientation when it loads, and saves no metadata. */
async function downscalePhoto(uri: string, maxSizePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    if (Math.max(width, height) > maxSizePx) {
      context.resize(width >= height ? { width: maxSizePx } : { height: maxSizePx });
    }
    const image = await context.renderAsync();
    const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return savedImage.uri;
  } finally {
    context.release();
  }
}

export const mediaFiles: MediaFiles = {
  async copyToDocuments(sourceUri, relativePath) {
    const target = new File(Paths.document, relativePath);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(target, { overwrite: true });
  },
  resolveUri: (relativePath) => new File(Paths.document, relativePath).uri,
  hasFile: async (uri) => new File(uri).exists,
  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  downscalePhoto,
  async appendToForm(form, fieldName, uri, type) {
    // React Native's FormData streams a part of this shape from disk.
    const part = { uri, type, name: UPLOAD_FILE_NAMES[type] };
    form.append(fieldName, part as unknown as Blob);
  },
};
