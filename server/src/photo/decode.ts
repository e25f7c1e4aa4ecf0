import sharp, { type Sharp } from 'sharp';

import { PhotoError } from './photo-error';

/** One byte a pixel, from black to white. */
export interface GreyImage {
  pixels: Buffer;
  width: number;
  height: number;
}

const MAX_MEGAPIXELS = 52;
const MAX_SIDE = 2400;
const MIN_SIDE = 16;
// Checked before sharp sees the bytes, since it would also render SVG and other formats that no camera writes.
const JPEG_PNG_OR_WEBP = /^(?:ffd8ff|89504e47|52494646.{8}57454250)/;

// Nothing of a photo may outlive its request.
sharp.cache(false);

const damaged = () => new PhotoError(400, 'This picture is damaged. Take it again.');

export function edit({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toGrey(image: Sharp): Promise<GreyImage> {
  const { data, info } = await image
    .removeAlpha()
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Refuses, from its header alone, a file that is no picture or that would unpack to too many pixels. */
export async function checkPhoto(file: Buffer): Promise<void> {
  if (!JPEG_PNG_OR_WEBP.test(file.toString('hex', 0, 12))) {
    throw new PhotoError(415, 'This is not a picture that can be read. Use a JPEG, PNG or WebP photo.');
  }
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(damaged()));
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new PhotoError(413, `This picture has more than ${MAX_MEGAPIXELS} megapixels. Use a smaller one.`);
  }
}

/** The photo turned as its EXIF says, in grey and of bounded size. Null where it is too small to hold a word. */
export async function decodePhoto(file: Buffer): Promise<GreyImage | null> {
  const decoder = sharp(file, { failOn: 'error', autoOrient: true })
    .flatten({ background: 'white' })
    .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true });
  const image = await toGrey(decoder).catch(() => Promise.reject(damaged()));
  return Math.min(image.width, image.height) < MIN_SIDE ? null : image;
}
