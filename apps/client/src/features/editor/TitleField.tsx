import type { ReactElement } from 'react';
import { Platform, TextInput, type TextStyle } from 'react-native';
import { Field } from '../../ui/Field';
import { useLayout } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE, TYPOGRAPHY } from '../../ui/tokens';
import type { ContentFieldProps } from './contentFieldProps';

// A native input grows with its text; a browser's needs to be told to.
const GROWING_STYLE = Platform.select({
  web: { fieldSizing: 'content', outlineStyle: 'solid', outlineWidth: 0 } as TextStyle,
});

export function TitleField({ content, onChange, error }: ContentFieldProps): ReactElement {
  const { colors } = useTheme();
  const isWide = useLayout() === 'computer';
  return (
    <Field label="Title" isLabelHidden error={error}>
      <TextInput
        aria-label="Title"
        placeholder="Title"
        placeholderTextColor={colors.textSecondary}
        value={content.title}
        onChangeText={(title) => onChange({ title: title.replace(/[\r\n]+/g, ' ') })}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={[
          TYPOGRAPHY.display,
          { minHeight: MIN_TARGET_SIZE, paddingVertical: 5, paddingHorizontal: 0, color: colors.text },
          isWide && { fontSize: 36, lineHeight: 44 },
          GROWING_STYLE,
        ]}
      />
    </Field>
  );
}
