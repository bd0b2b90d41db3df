import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../../ui/Chip';
import type { FieldProps } from '../../ui/Field';
import { Column } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';

interface Props extends FieldProps {
  suggestions: string[];
  value: string;
  onChange(value: string): void;
}

/** A text field with chips that fill it. */
export function SuggestionField({ suggestions, value, onChange, ...fieldProps }: Props): ReactElement {
  return (
    <Column gap={4}>
      <TextField {...fieldProps} placeholder="Choose below, or type" value={value} onChangeText={onChange} />
      <ChipGroup>
        {[...new Set(suggestions)].map((suggestion) => (
          <Chip
            key={suggestion}
            role="radio"
            label={suggestion}
            isSelected={suggestion === value}
            onPress={() => onChange(suggestion)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
