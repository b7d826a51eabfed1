/**
 * Drops a byte-order mark and throws on invalid UTF-8. `stream` drops a
 * truncated last character, so that a cut-off file is reported as cut off.
 */
export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes, {
    stream: true,
  });
}
