import sharp from 'sharp';

const SIDE_PX = 384;

sharp.cache(false);
sharp.concurrency(1);

export const openImage = (bytes) => sharp(bytes, { limitInputPixels: false, failOn: 'error' });

/** An upright, square JPEG. sharp leaves out all metadata, the place where it was taken included. */
export const squareOf = (bytes) =>
  openImage(bytes)
    .autoOrient()
    .resize(SIDE_PX, SIDE_PX)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
