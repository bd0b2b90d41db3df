import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactElement } from 'react';
import { Chip } from './Chip';
import type { Option } from './Choice';
import { OptionSheet } from './Select';

interface Props<Value> {
  /** The first is the default order. */
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SortChip<Value>({ options, value, onChange }: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const option = options.find((candidate) => candidate.value === value) ?? options[0];
  const label = option?.label ?? '';
  return (
    <>
      <Chip
        icon={ArrowDownUp}
        label={option === options[0] ? 'Sort' : label}
        aria-label={`Sort: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label="Sort"
          options={options}
          value={option?.value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
