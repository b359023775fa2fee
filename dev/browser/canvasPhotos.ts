const JPEG_QUALITY = 0.85;

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Returns the photo as an upright JPEG whose longer side is at most `maxSizePx`. */
export async function encodePhoto(
  photo: Blob,
  maxSizePx: number,
  drawOverlay?: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Blob> {
  const bitmap = await createImageBitmap(photo);
  const scale = Math.min(1, maxSizePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  drawOverlay?.(context);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Tints random patches faintly, so that no two captures of one picture have the same bytes. */
function drawSensorNoise(context: OffscreenCanvasRenderingContext2D): void {
  const { width, height } = context.canvas;
  for (let patchIndex = 0; patchIndex < 64; patchIndex += 1) {
    context.fillStyle = `hsl(${Math.random() * 360} 100% 50% / 1%)`;
    context.fillRect(Math.random() * width, Math.random() * height, width / 16, height / 16);
  }
}

/** Returns the URI of a new capture: `fixedPhotoUri` unchanged, or else a noisy `sampleUri`. */
export async function capturePhoto(
  fixedPhotoUri: string | null,
  sampleUri: string,
): Promise<string> {
  const photo = await fetchBlob(fixedPhotoUri ?? sampleUri);
  return URL.createObjectURL(
    fixedPhotoUri ? photo : await encodePhoto(photo, Infinity, drawSensorNoise),
  );
}
