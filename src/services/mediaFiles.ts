export const UPLOAD_PHOTO_SIZE_PX = 1600;
export const RECOGNITION_PHOTO_SIZE_PX = 640;

export type MediaType = 'image/jpeg' | 'audio/mp4';

/**
 * Local photo and audio files. Store only a `relativePath`: the absolute path of the document
 * directory changes when the app is updated.
 */
export interface MediaFiles {
  /** Copies `sourceUri` into the document directory, creating parents and replacing the target. */
  copyToDocuments(sourceUri: string, relativePath: string): Promise<void>;
  /** Returns the current URI of a file in the document directory. */
  resolveUri(relativePath: string): string;
  hasFile(uri: string): Promise<boolean>;
  /** Does nothing when the file is missing. */
  deleteFile(uri: string): Promise<void>;
  /** Resolves with the URI of a temporary, upright JPEG whose longer side is at most `maxSizePx`. */
  downscalePhoto(uri: string, maxSizePx: number): Promise<string>;
  /** Appends the file to a multipart body. Send the body without a `Content-Type` header. */
  appendToForm(form: FormData, fieldName: string, uri: string, type: MediaType): Promise<void>;
}
