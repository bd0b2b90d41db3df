import type { ReplacementsByNode } from '@childcare/core/privacy/redactRichText.ts';
import type { RichText, RichTextBlock, RichTextInline, RichTextMark } from '@childcare/core/richText/richText.ts';
import type { ReactElement } from 'react';
import { Linking, Text as NativeText } from 'react-native';
import { useDevice } from '../../app/contexts';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { FONTS } from '../../ui/tokens';
import { ReplacementText, type ReplacementProps } from './ReplacementText';

interface Options extends ReplacementProps {
  /** The nodes to highlight, from `createFamilyView`. */
  replacements?: ReplacementsByNode;
  variant?: 'reading' | 'body';
}

/** Undefined leaves the block's own font. */
function getFontFamily(marks: RichTextMark[], isInHeading: boolean): string | undefined {
  const isBold = isInHeading || marks.some((mark) => mark.type === 'bold');
  if (marks.some((mark) => mark.type === 'italic')) {
    return isBold ? FONTS.boldItalic : FONTS.italic;
  }
  return isBold ? FONTS.bold : undefined;
}

function Inline({
  node,
  isInHeading,
  options,
}: {
  node: RichTextInline;
  isInHeading: boolean;
  options: Options;
}): ReactElement {
  const styles = useStyles();
  const { feedback } = useDevice();
  if (node.type === 'hardBreak') {
    return <>{'\n'}</>;
  }
  const marks = node.marks ?? [];
  const replacement = options.replacements?.get(node);
  if (replacement) {
    return (
      <NativeText style={{ fontFamily: getFontFamily(marks, true) }}>
        <ReplacementText replacement={replacement} onPressReplacement={options.onPressReplacement} />
      </NativeText>
    );
  }
  const fontFamily = getFontFamily(marks, isInHeading);
  const href = marks.find((mark) => mark.type === 'link')?.attrs.href;
  if (href === undefined) {
    return fontFamily ? <NativeText style={{ fontFamily }}>{node.text}</NativeText> : <>{node.text}</>;
  }
  return (
    <NativeText
      role="link"
      style={[styles.link, fontFamily ? { fontFamily } : null]}
      onPress={() =>
        void Linking.openURL(href).catch(() => feedback.showToast('No app here can open this link.', 'error'))
      }
    >
      {node.text}
    </NativeText>
  );
}

function Blocks({ blocks, options }: { blocks: RichTextBlock[]; options: Options }): ReactElement[] {
  return blocks.map((block, index) => <Block key={index} block={block} isFirst={index === 0} options={options} />);
}

function Block({
  block,
  isFirst,
  options,
}: {
  block: RichTextBlock;
  isFirst: boolean;
  options: Options;
}): ReactElement {
  const styles = useStyles();
  const { variant = 'reading' } = options;
  switch (block.type) {
    case 'paragraph':
    case 'heading': {
      const isHeading = block.type === 'heading';
      const inlines = block.content?.map((node, index) => (
        <Inline key={index} node={node} isInHeading={isHeading} options={options} />
      ));
      return isHeading ? (
        <Text
          variant={variant === 'reading' ? 'heading' : 'strong'}
          role="heading"
          aria-level={2}
          style={[styles.heading, !isFirst && styles.laterHeading]}
        >
          {inlines}
        </Text>
      ) : (
        <Text variant={variant} selectable={!options.onPressReplacement}>
          {inlines}
        </Text>
      );
    }
    case 'blockquote':
      return (
        <Column gap={8} style={styles.quote}>
          <Blocks blocks={block.content} options={options} />
        </Column>
      );
    case 'bulletList':
    case 'orderedList':
      return (
        <Column role="list" gap={4}>
          {block.content.map((item, index) => (
            <Row key={index} role="listitem" style={styles.listItem}>
              <Text variant={variant} color="textSecondary" style={styles.listMarker}>
                {block.type === 'orderedList' ? `${(block.attrs?.start ?? 1) + index}.` : '•'}
              </Text>
              <Column fills gap={4}>
                <Blocks blocks={item.content} options={options} />
              </Column>
            </Row>
          ))}
        </Column>
      );
  }
}

/** A document's body in native text. */
export function RichTextView({ body, ...options }: Options & { body: RichText }): ReactElement {
  return (
    <Column gap={12}>
      <Blocks blocks={body.content} options={options} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { marginBottom: -6 },
  laterHeading: { marginTop: 8 },
  link: { color: colors.primary, textDecorationLine: 'underline' },
  quote: { paddingLeft: 14, borderLeftWidth: 3, borderColor: colors.primary },
  listItem: { alignItems: 'flex-start' },
  listMarker: { minWidth: 18, textAlign: 'right' },
}));
