/**
 * Whether the file holds all of its description (`meta`) and image data (`mdat`). Phones store a photo as
 * tiles, and libheif fills in the missing ones of a cut-off file without a word.
 */
export function isWholeHeic(bytes: Uint8Array) {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const whole = new Set<string>();
  for (let start = 0, size; start + 16 <= file.length; start += size) {
    const type = file.toString('latin1', start + 4, start + 8);
    // A size of 0 means "to the end of the file", and 1 that the size follows in 64 bits.
    size = file.readUInt32BE(start) || file.length - start;
    if (size === 1) size = Number(file.readBigUInt64BE(start + 8));
    // Some phones append data that is no box at all, which does no harm.
    if (size < 8 || start + size > file.length)
      return type !== 'mdat' && whole.has('meta') && whole.has('mdat');
    whole.add(type);
  }
  return whole.has('meta') && whole.has('mdat');
}
