import type { ReactElement } from 'react';
import { Chip, ChipGroup } from './Chip';
import type { Option } from './Choice';
import { Field, type FieldProps } from './Field';

interface Props<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value[];
  onChange(value: Value[]): void;
}

export function MultiChoiceChips<Value>({ options, value, onChange, ...fieldProps }: Props<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.description ? `${option.label} · ${option.description}` : option.label}
            isSelected={value.includes(option.value)}
            onPress={() =>
              onChange(
                value.includes(option.value) ? value.filter((item) => item !== option.value) : [...value, option.value],
              )
            }
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
