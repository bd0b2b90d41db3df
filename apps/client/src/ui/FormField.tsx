import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path, type PathValue } from 'react-hook-form';

interface ControlProps<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
}

interface Props<Values extends FieldValues, Name extends Path<Values>> {
  control: Control<Values>;
  name: Name;
  children(props: ControlProps<PathValue<Values, Name>>): ReactElement;
}

/** Connects a control that is not a text field to a form. */
export function FormField<Values extends FieldValues, Name extends Path<Values>>({
  control,
  name,
  children,
}: Props<Values, Name>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return children({ value, onChange, error: fieldState.error?.message });
}
