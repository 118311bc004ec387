export interface ImageSize {
  width: number;
  height: number;
}

export interface CropRectangle extends ImageSize {
  originX: number;
  originY: number;
}

export const PHOTO_ASPECT: ImageSize = { width: 4, height: 3 };

/** The largest centred rectangle of exactly `PHOTO_ASPECT`, in whole pixels. Empty for an image under 4 x 3 pixels. */
export function computePhotoCrop(image: ImageSize): CropRectangle {
  const scale = Math.floor(Math.min(image.width / PHOTO_ASPECT.width, image.height / PHOTO_ASPECT.height));
  const width = scale * PHOTO_ASPECT.width;
  const height = scale * PHOTO_ASPECT.height;
  return {
    originX: Math.floor((image.width - width) / 2),
    originY: Math.floor((image.height - height) / 2),
    width,
    height,
  };
}

/** Scales `size` down, never up, so that neither side exceeds `maxSidePx`. */
export function limitImageSize({ width, height }: ImageSize, maxSidePx: number): ImageSize {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
