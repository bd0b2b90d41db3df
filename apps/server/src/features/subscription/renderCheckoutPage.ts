import escapeHtml from 'escape-html';
import type { Checkout } from '../../providers/billingProvider.ts';

const STYLE = `
  :root { color-scheme: light dark; }
  body { margin: 0; padding: 48px 16px; font: 16px/1.55 system-ui, sans-serif; background: light-dark(#F7F6F2, #101614); color: light-dark(#1A2723, #EDF2EF); }
  main { max-width: 420px; margin: auto; padding: 24px; border-radius: 20px; background: light-dark(#FFFFFF, #1A2320); border: 1px solid light-dark(#E5E2DA, #2B3733); }
  h1 { margin: 0; font: 600 28px/34px Georgia, serif; overflow-wrap: anywhere; }
  p { white-space: pre-line; color: light-dark(#56645F, #A2B1AB); }
  a { display: block; margin-top: 10px; padding: 14px; border-radius: 16px; font-weight: 700; text-align: center; text-decoration: none; background: light-dark(#DFF1E8, #15362B); color: light-dark(#12664F, #6FD3AE); }
  a:first-of-type { background: light-dark(#12664F, #6FD3AE); color: light-dark(#FFFFFF, #06281D); }
`;

export function renderCheckoutPage(heading: string, { paragraphs, actions }: Checkout): string {
  return `<!doctype html>
<html lang="en-AU">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Subscription</title>
<style>${STYLE}</style>
<main>
<h1>${escapeHtml(heading)}</h1>
${paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('\n')}
${actions.map(({ label, url }) => `<a href="${escapeHtml(url)}">${escapeHtml(label)}</a>`).join('\n')}
</main>
</html>`;
}
