function encodeField(field) {
  if (typeof field === 'string') {
    return [...new TextEncoder().encode(field)];
  }
  const [value, byteCount] = 'uint16' in field ? [field.uint16, 2] : [field.uint32, 4];
  return Array.from({ length: byteCount }, (_, index) => (value >>> (index * 8)) & 0xff);
}

/**
 * Concatenates UTF-8 strings and little-endian integers.
 *
 * @param {(string | { uint16: number } | { uint32: number })[]} fields
 */
export function packFields(fields) {
  return Uint8Array.from(fields.flatMap(encodeField));
}
