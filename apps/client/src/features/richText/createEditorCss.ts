import { getPlainText, type RichText } from '@childcare/core/richText/richText.ts';
import type { TemplateSection } from '@childcare/core/templates/template.ts';
import { FONTS, TYPOGRAPHY, type Theme } from '../../ui/tokens';

const EMPTY_BODY_PROMPT = 'Write what you saw and heard…';

/** A CSS string in which every character that could end it, or its style element, is escaped. */
function quoteCssString(text: string): string {
  return `"${text.replace(/[^\w ]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;
}

function findPrompt(body: RichText, blockIndex: number, sections: TemplateSection[]): string | undefined {
  const previousBlock = body.content[blockIndex - 1];
  if (previousBlock?.type === 'heading') {
    return sections.find(({ heading }) => heading === getPlainText(previousBlock).trim())?.prompt;
  }
  return body.content.length === 1 ? EMPTY_BODY_PROMPT : undefined;
}

/** Prompts are generated content, so they cannot become part of the body. */
function createPromptRules(body: RichText, sections: TemplateSection[]): string[] {
  return body.content.flatMap((_block, index) => {
    const prompt = findPrompt(body, index, sections);
    const selector = `.ProseMirror > p:nth-child(${index + 1}):has(> br:only-child)::before`;
    return prompt ? [`${selector} { content: ${quoteCssString(prompt)}; }`] : [];
  });
}

/** The style of both editors. A WebView lacks the app's fonts, so it takes the fallbacks. */
export function createEditorCss(
  { colors }: Theme,
  body: RichText,
  sections: TemplateSection[],
  fontScale: number,
): string {
  const { reading, title } = TYPOGRAPHY;
  const getFont = (family: string): string => `${family}, system-ui, sans-serif`;
  return `
    .ProseMirror { min-height: 120px !important; outline: none; color: ${colors.text}; caret-color: ${colors.primary};
      font: ${reading.fontSize * fontScale}px/${reading.lineHeight / reading.fontSize} ${getFont(FONTS.regular)};
      font-synthesis: style; overflow-wrap: anywhere; }
    .ProseMirror p { margin: 0 0 8px; }
    .ProseMirror > p { display: flow-root; }
    .ProseMirror > p::before { float: left; width: 100%; margin-right: -100%; color: ${colors.textSecondary}; pointer-events: none; }
    .ProseMirror :is(h1, h2, h3, h4, h5, h6) { margin: 16px 0 2px; font-size: 1em; }
    .ProseMirror :is(h1, h2, h3, h4, h5, h6, strong) { font-family: ${getFont(FONTS.bold)}; font-weight: 700; }
    .ProseMirror > :first-child { margin-top: 0; }
    .ProseMirror :is(ul, ol) { margin: 0 0 8px; padding-left: 24px; }
    .ProseMirror li p { margin-bottom: 2px; }
    .ProseMirror a { color: ${colors.primary}; }
    .ProseMirror blockquote { margin: 12px 0; padding-left: 14px; border-left: 3px solid ${colors.primary};
      font: 600 ${title.fontSize * fontScale}px/1.35 ${FONTS.display}, Georgia, serif; }
    ${createPromptRules(body, sections).join('\n')}`;
}
