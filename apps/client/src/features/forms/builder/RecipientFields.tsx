import type { FormScope } from '@childcare/core/forms/form.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { QueryBoundary } from '../../../api/QueryBoundary';
import type { SchemaForm } from '../../../api/useSchemaForm';
import { useProfile } from '../../../app/contexts';
import { RadioGroup, type Option } from '../../../ui/Choice';
import { FormField } from '../../../ui/FormField';
import { MultiChoiceChips } from '../../../ui/MultiChoiceChips';
import { SelectChip } from '../../../ui/Select';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useRoomChildren } from '../../rooms/useRoomChildren';
import { useRoomOptions } from '../../rooms/useRoomOptions';
import type { FormDraft } from './formDraft';

interface ChildPickerProps {
  value: string[];
  onChange(childIds: string[]): void;
  error: string | undefined;
}

function ChildPicker({ value: childIds, onChange, error }: ChildPickerProps): ReactElement {
  const roomOptions = useRoomOptions();
  const [roomId, setRoomId] = useState(roomOptions[0]?.value);
  const query = useRoomChildren(roomId ? [roomId] : []);
  return (
    <Column gap={8}>
      <Row>
        {roomOptions.length > 1 && (
          <SelectChip label="Room" options={roomOptions} value={roomId} onChange={setRoomId} />
        )}
        <Text color="textSecondary">{childIds.length} chosen</Text>
      </Row>
      <QueryBoundary query={query} subject="the children">
        {(children) => {
          const otherRoomChildIds = childIds.filter((id) => !children.some((child) => child.id === id));
          return (
            <MultiChoiceChips
              label="Children"
              isLabelHidden
              error={error}
              options={children.map((child) => ({ value: child.id, label: getFullName(child) }))}
              value={childIds}
              onChange={(ids) => onChange([...new Set([...otherRoomChildIds, ...ids])])}
            />
          );
        }}
      </QueryBoundary>
    </Column>
  );
}

export function RecipientFields({ form }: { form: SchemaForm<FormDraft> }): ReactElement {
  const { role, services } = useProfile();
  const roomOptions = useRoomOptions();
  const scope = useWatch({ control: form.control, name: 'scope' });
  const serviceOptions = services.map(({ id, name }) => ({ value: id, label: name }));
  // An educator reaches only their own rooms, so a whole service is for admins.
  const scopeOptions: Option<FormScope>[] = [
    { value: 'room', label: 'Rooms' },
    { value: 'child', label: 'Children' },
    ...(role === 'admin' ? [{ value: 'service' as const, label: 'Services' }] : []),
  ];

  function changeScope(newScope: FormScope): void {
    if (newScope !== scope) {
      form.setValue('scope', newScope);
      form.setValue('scopeIds', []);
    }
  }

  return (
    <Column gap={10}>
      <RadioGroup
        label="Send by"
        isLabelHidden
        isInline={scopeOptions.length < 3}
        options={scopeOptions}
        value={scope}
        onChange={changeScope}
      />
      <FormField control={form.control} name="scopeIds">
        {(props) =>
          scope === 'child' ? (
            <ChildPicker {...props} />
          ) : (
            <MultiChoiceChips
              label={scope === 'room' ? 'Rooms' : 'Services'}
              isLabelHidden
              options={scope === 'room' ? roomOptions : serviceOptions}
              {...props}
            />
          )
        }
      </FormField>
    </Column>
  );
}
