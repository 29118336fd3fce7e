import {
  JPEG_QUALITY_PCT,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_EDGE_PX,
} from '@earthshine/domain/journal/photoApi';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError';
import type { TemporaryFile } from './photoStorage';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_MEGAPIXELS = 25;
/** The decoder holds all of a progressive image, at up to 8 bytes a pixel, but only some rows of a baseline image. */
const MAX_PROGRESSIVE_MEGAPIXELS = 5;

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
    `file: expected a complete JPEG image of at most ${MAX_MEGAPIXELS} megapixels, or ${MAX_PROGRESSIVE_MEGAPIXELS} if it is progressive`,
  );
}

async function convertImage(bytes: Buffer): Promise<JpegImage> {
  // Checked first, so that no other decoder of sharp reads an upload.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throwInvalidPhoto();
  }
  const { isProgressive } = await sharp(bytes)
    .metadata()
    .catch(throwInvalidPhoto);
  const maxMegapixels = isProgressive
    ? MAX_PROGRESSIVE_MEGAPIXELS
    : MAX_MEGAPIXELS;
  const { data, info } = await sharp(bytes, {
    autoOrient: true,
    limitInputPixels: maxMegapixels * 1e6,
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

/** Shared by all conversions: a buffer for each would stay allocated until a garbage collection. */
const inputBuffer = Buffer.alloc(MAX_PHOTO_BYTES);

async function convertFile(file: TemporaryFile): Promise<JpegImage> {
  const bytes = inputBuffer.subarray(0, await file.readInto(inputBuffer));
  return convertImage(bytes).finally(() => bytes.fill(0));
}

/** Conversions run in sequence: parallel ones would multiply the memory, and occupy the threads that compress responses. */
let lastConversion: Promise<unknown> = Promise.resolve();

/** Decodes and encodes `file` again, which drops all metadata. Throws a 400 for anything but a JPEG image. */
export function normalizeJpeg(file: TemporaryFile): Promise<JpegImage> {
  const conversion = lastConversion.then(() => convertFile(file));
  lastConversion = Promise.allSettled([conversion]).then(() => null);
  return conversion;
}
