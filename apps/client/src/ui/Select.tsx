import { matchesSearch } from '@childcare/core/text/matchesSearch.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Chip } from './Chip';
import { RadioGroup, type Option } from './Choice';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

interface SelectProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose(): void }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchingOptions = options.filter((option) =>
    matchesSearch(`${option.label} ${option.description ?? ''}`, searchText),
  );
  return (
    <Sheet
      title={label}
      onClose={onClose}
      isTall={isSearchable}
      header={isSearchable && <SearchField label="Search" value={searchText} onChange={setSearchText} />}
    >
      <RadioGroup
        label={label}
        isLabelHidden
        hint={matchingOptions.length === 0 ? 'Nothing matches.' : undefined}
        options={matchingOptions}
        value={value}
        onChange={(selectedValue) => {
          onClose();
          onChange(selectedValue);
        }}
      />
    </Sheet>
  );
}

/** A chip that shows the chosen option, or `label` while there is none. `isActive` marks an applied filter. */
export function SelectChip<Value>({
  isActive = false,
  ...props
}: SelectProps<Value> & { isActive?: boolean }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label;
  return (
    <>
      <Chip
        role="button"
        label={selectedLabel ?? props.label}
        aria-label={selectedLabel ? `${props.label}: ${selectedLabel}` : props.label}
        isSelected={isActive}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
        style={{ flexShrink: 1, maxWidth: 220 }}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function SelectField<Value>({ hint, error, ...props }: SelectProps<Value> & FieldProps): ReactElement {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label;
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Touchable
        aria-label={selectedLabel ? `${props.label}: ${selectedLabel}` : props.label}
        onPress={() => setIsOpen(true)}
        style={[styles.box, error ? styles.invalid : null, { flexDirection: 'row', alignItems: 'center' }]}
      >
        <Text variant="input" color={selectedLabel ? 'text' : 'textSecondary'} style={{ flex: 1 }}>
          {selectedLabel ?? 'Choose…'}
        </Text>
        <ChevronDown size={18} color={colors.textSecondary} />
      </Touchable>
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
