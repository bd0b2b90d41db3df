import type { NameReplacement, RedactedText } from '@childcare/core/privacy/redactText.ts';
import { Fragment, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { createStyles } from '../../ui/theme';

export interface ReplacementProps {
  onPressReplacement?(replacement: NameReplacement): void;
}

/** One highlighted "a friend" in the author's preview. It goes inside a `Text`, whose font it takes. */
export function ReplacementText({
  replacement,
  onPressReplacement,
}: ReplacementProps & { replacement: NameReplacement }): ReactElement {
  const styles = useStyles();
  const { text, source } = replacement;
  const pressProps = onPressReplacement && {
    role: 'link' as const,
    'aria-label': `${text}, in place of ${source.text.slice(source.start, source.end)}`,
    onPress: () => onPressReplacement(replacement),
  };
  return (
    <NativeText style={styles.highlight} {...pressProps}>
      {text}
    </NativeText>
  );
}

/** A redacted title or caption with its replacements highlighted. It goes inside a `Text`. */
export function HighlightedText({
  text: { text, replacements },
  onPressReplacement,
}: ReplacementProps & { text: RedactedText }): ReactElement {
  return (
    <>
      {replacements.map((replacement, index) => (
        <Fragment key={replacement.start}>
          {text.slice(replacements[index - 1]?.end ?? 0, replacement.start)}
          <ReplacementText replacement={replacement} onPressReplacement={onPressReplacement} />
        </Fragment>
      ))}
      {text.slice(replacements.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createStyles(({ tones }) => ({
  highlight: { color: tones.green.foreground, backgroundColor: tones.green.tint, borderRadius: 6 },
}));
