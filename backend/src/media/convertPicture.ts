import { MAX_PICTURE_MEGAPIXELS } from '@ripieno/core/contracts/pictures';
import pLimit from 'p-limit';
import { FieldError } from '../errors';

// SVG is left out on purpose: rendering one can take unbounded time.
const INPUT_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];
const MAX_PIXEL_COUNT = MAX_PICTURE_MEGAPIXELS * 1_000_000;
const TIMEOUT_SECONDS = 60;

// Bounds memory, and leaves half of the libuv thread pool to file reads and compression.
const limitConcurrency = pLimit(2);

export interface PictureSize {
  /** The longest side in pixels. A smaller picture is never enlarged. */
  maxSide: number;
  /** Crops to the central square. */
  isSquare?: boolean;
}

function refusePicture(): never {
  throw new FieldError(
    'file',
    'This file isn’t a picture that we can read. Choose a JPEG, PNG or WebP.',
  );
}

/** Re-encodes a picture as WebP: upright, resized, in sRGB and without any metadata. */
export async function convertPicture(
  source: Buffer | string,
  { maxSide, isSquare }: PictureSize,
): Promise<{ content: Buffer; width: number; height: number }> {
  const { default: sharp } = await import('sharp');
  // No picture is read twice, and the cache would keep deleted uploads open.
  sharp.cache(false);
  // Camera JPEGs often cause harmless decoder warnings. The pixel limit is checked below.
  const picture = sharp(source, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await picture.metadata().catch(refusePicture);
  if (!INPUT_FORMATS.includes(format)) refusePicture();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new FieldError(
      'file',
      `This picture is over the limit of ${MAX_PICTURE_MEGAPIXELS} megapixels.`,
    );
  }

  const side = isSquare ? Math.min(maxSide, width, height) : maxSide;
  const { data, info } = await limitConcurrency(() =>
    picture
      .resize(side, side, { fit: isSquare ? 'cover' : 'inside', withoutEnlargement: true })
      .webp()
      .timeout({ seconds: TIMEOUT_SECONDS })
      .toBuffer({ resolveWithObject: true }),
  ).catch(refusePicture);
  return { content: data, width: info.width, height: info.height };
}
