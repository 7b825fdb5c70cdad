export const MAX_PICTURE_MEGAPIXELS = 100;

/** The `upload` of every endpoint that takes a picture. */
export const PICTURE_UPLOAD = { maxMegabytes: 20 };
