import type { RichText } from './richText.ts';
import { isSupportedLink, parseRichText } from './richTextField.ts';

interface EditorMark {
  type: string;
  attrs?: { href?: unknown };
}

/** Like `parseRichText`, but a pasted link with another scheme, such as `tel:`, becomes plain text. */
export function parseEditorOutput(json: object): RichText | null {
  const serialised = JSON.stringify(json, (key, value: EditorMark[]) =>
    key === 'marks' ? value.filter((mark) => mark.type !== 'link' || isSupportedLink(mark.attrs?.href)) : value,
  );
  return parseRichText(JSON.parse(serialised));
}

/** Completes an address as people type it. Returns null if it cannot be a web or e-mail link. */
export function parseLinkAddress(text: string): string | null {
  const address = text.trim();
  if (isSupportedLink(address)) {
    return address;
  }
  if (/^[^\s@:/]+@[^\s@:/]+\.\w+$/.test(address)) {
    return `mailto:${address}`;
  }
  const href = `https://${address}`;
  return /^[\w-]+(\.[\w-]+)+([/?#]|$)/.test(address) && isSupportedLink(href) ? href : null;
}
