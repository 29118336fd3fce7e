import {
  JPEG_QUALITY_PCT,
  MAX_PHOTO_EDGE_PX,
} from '@earthshine/domain/journal/photoApi';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_MEGAPIXELS = 25;

// Each upload is read once, so the cache would only keep users' photos in memory.
sharp.cache(false);

export interface JpegImage {
  bytes: Buffer;
  width: number;
  height: number;
}

function throwInvalidPhoto(): never {
  throw new ApiError(
    400,
    'photo_invalid',
    `file: expected a complete JPEG image of at most ${MAX_MEGAPIXELS} megapixels`,
  );
}

async function convertImage(bytes: Buffer): Promise<JpegImage> {
  const { data, info } = await sharp(bytes, {
    autoOrient: true,
    limitInputPixels: MAX_MEGAPIXELS * 1e6,
  })
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: JPEG_QUALITY_PCT })
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidPhoto);
  return { bytes: data, width: info.width, height: info.height };
}

/** Conversions run in sequence: parallel ones would multiply the memory, and occupy the threads that compress responses. */
let lastConversion: Promise<unknown> = Promise.resolve();

/** Decodes and encodes `bytes` again, which drops all metadata. Throws a 400 for anything but a JPEG image. */
export async function normalizeJpeg(bytes: Buffer): Promise<JpegImage> {
  // Checked first, so that no other decoder of sharp reads an upload.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throwInvalidPhoto();
  }
  const conversion = lastConversion.then(() => convertImage(bytes));
  lastConversion = Promise.allSettled([conversion]).then(() => null);
  return conversion;
}
