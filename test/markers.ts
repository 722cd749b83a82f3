/** Typed into fields that accept any text, only digits, and only Base32. */
export const MARKERS = { text: 'zqxleakmarker', digits: '4929731865402718', base32: 'LEAKMARKER234567' };

/** The Base64 characters that depend on `bytes` alone, for each of its three possible alignments. */
function getBase64Fragments(bytes) {
  return [0, 1, 2].map((offset) =>
    bytes.subarray(offset, offset + 3 * Math.floor((bytes.length - offset) / 3)).toString('base64'),
  );
}

const ENCODED_MARKERS = Object.values(MARKERS)
  .flatMap((marker) => [marker.toLowerCase(), marker.toUpperCase()])
  .flatMap((marker) => {
    const bytes = Buffer.from(marker);
    return [bytes, Buffer.from(marker, 'utf16le'), bytes.toString('hex'), ...getBase64Fragments(bytes)];
  });

/** Searches bytes or text for a marker as UTF-8, UTF-16, hexadecimal or Base64. */
export function containsMarker(content) {
  const bytes = Buffer.from(content);
  return ENCODED_MARKERS.some((encodedMarker) => bytes.includes(encodedMarker));
}
