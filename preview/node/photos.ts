import sharp from 'sharp';

export async function measureImage(
  bytes: Uint8Array,
): Promise<{ width: number; height: number } | null> {
  try {
    const { width, height } = await sharp(bytes).metadata();
    return { width, height };
  } catch {
    return null;
  }
}

/** As Android's picker does: the pixels keep their rotation and its tag, and nothing is enlarged. */
export async function scalePhoto(bytes: Uint8Array, longestSide: number): Promise<Uint8Array> {
  const size = await measureImage(bytes);
  if (!size || Math.max(size.width, size.height) <= longestSide) {
    return bytes;
  }
  return sharp(bytes).resize(longestSide, longestSide, { fit: 'inside' }).keepExif().toBuffer();
}
