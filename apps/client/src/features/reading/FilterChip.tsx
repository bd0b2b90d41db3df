import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import type { Option } from '../../ui/Choice';
import { OptionSheet } from '../../ui/Select';

interface Props {
  label: string;
  /** Undefined while the filter is off. */
  valueLabel: string | undefined;
  onClear(): void;
  renderSheet(onClose: () => void): ReactNode;
}

/** Opens its sheet while the filter is off, and clears the filter while it is on. */
export function FilterChip({ label, valueLabel, onClear, renderSheet }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {valueLabel === undefined ? (
        <Chip label={label} trailingIcon={ChevronDown} onPress={() => setIsOpen(true)} />
      ) : (
        <Chip
          role="button"
          label={valueLabel}
          aria-label={`Clear ${label}: ${valueLabel}`}
          isSelected
          trailingIcon={X}
          onPress={onClear}
          style={{ maxWidth: 220 }}
        />
      )}
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

interface OptionProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function OptionFilterChip<Value>(props: OptionProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  return (
    <FilterChip
      label={label}
      valueLabel={value === undefined ? undefined : (options.find((option) => option.value === value)?.label ?? label)}
      onClear={() => onChange(undefined)}
      renderSheet={(onClose) => <OptionSheet {...props} onClose={onClose} />}
    />
  );
}
