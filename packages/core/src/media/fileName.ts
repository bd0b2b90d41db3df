import { splitGraphemes } from 'unicode-segmenter/grapheme';

// File systems allow 255 bytes; this leaves room for an extension and a browser's " (1)".
const MAX_BASE_NAME_BYTES = 180;
// Control characters, bidirectional overrides, and the characters that Windows or a URI reserves.
const RESERVED_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%]/gu;
const EXTENSION_PATTERN = /\.([a-z0-9]{1,8})$/i;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** A name that every file system accepts, from any text. `extension` has no dot and may be empty. */
export function createFileName(text: string, extension: string): string {
  let baseName = '';
  for (const grapheme of splitGraphemes(text.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' '))) {
    if (countUtf8Bytes(baseName + grapheme) > MAX_BASE_NAME_BYTES) {
      break;
    }
    baseName += grapheme;
  }
  baseName = baseName.replace(/^[. ]+|[. ]+$/g, '') || 'Untitled';
  return extension ? `${baseName}.${extension}` : baseName;
}

export function splitFileName(fileName: string): { baseName: string; extension: string } {
  return { baseName: fileName.replace(EXTENSION_PATTERN, ''), extension: EXTENSION_PATTERN.exec(fileName)?.[1] ?? '' };
}
