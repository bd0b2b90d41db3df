import { formatAge } from '@childcare/core/dates/formatDate.ts';
import { getFullName, roomMoveSchema } from '@childcare/core/people/child.ts';
import { useState, type ReactElement } from 'react';
import type { InferType } from 'yup';
import { FormScreen } from '../../api/FormScreen';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { FieldError } from '../../ui/Field';
import { FormField } from '../../ui/FormField';
import { Section } from '../../ui/Section';
import { SelectField } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { useRoomChildren } from '../rooms/useRoomChildren';
import { useRoomOptions } from '../rooms/useRoomOptions';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { useToday } from '../rooms/useToday';
import { PEOPLE_ROUTE_NAMES } from './peopleRouteNames';

interface ChildChoicesProps {
  roomId: string | undefined;
  value: string[];
  onChange(childIds: string[]): void;
  error: string | undefined;
}

function ChildChoices({ roomId, value, onChange, error }: ChildChoicesProps): ReactElement {
  const query = useRoomChildren(roomId ? [roomId] : []);
  const today = useToday(roomId);
  const selectAllButton = (
    <Button
      label="Select all"
      variant="text"
      isCompact
      onPress={() => onChange(query.data?.map(({ id }) => id) ?? [])}
    />
  );
  return (
    <Section title="Children, oldest first" action={selectAllButton}>
      <FieldError message={error} />
      <QueryBoundary query={query} subject="children">
        {(children) => (
          <Card style={{ gap: 0 }}>
            {children.length === 0 && <Text color="textSecondary">This room has no children.</Text>}
            {[...children]
              .sort((first, second) => first.birthDate.localeCompare(second.birthDate))
              .map((child) => (
                <Choice
                  key={child.id}
                  role="checkbox"
                  label={getFullName(child)}
                  description={formatAge(child.birthDate, today)}
                  isChecked={value.includes(child.id)}
                  onPress={() =>
                    onChange(value.includes(child.id) ? value.filter((id) => id !== child.id) : [...value, child.id])
                  }
                />
              ))}
          </Card>
        )}
      </QueryBoundary>
    </Section>
  );
}

export function MoveChildrenScreen(): ReactElement {
  const navigator = useNavigator();
  const roomOptions = useRoomOptions();
  const [sourceRoomId, setSourceRoomId] = useState(useRoomSelection().rooms[0]?.id);
  const moveChildren = useRouteMutation('moveChildren', {
    invalidates: PEOPLE_ROUTE_NAMES,
    successMessage: 'Children moved',
  });
  const form = useSchemaForm<InferType<typeof roomMoveSchema>>({
    schema: roomMoveSchema,
    defaultValues: { childIds: [] },
    onSubmit: (values) => moveChildren.mutateAsync(values).then(navigator.goBack),
  });

  function changeSourceRoom(roomId: string): void {
    setSourceRoomId(roomId);
    form.reset();
  }

  return (
    <FormScreen title="Move children" submitLabel="Move" form={form}>
      <SelectField label="From" options={roomOptions} value={sourceRoomId} onChange={changeSourceRoom} />
      <FormField control={form.control} name="roomId">
        {(field) => (
          <SelectField
            label="To"
            hint="Their new educators can read their published stories"
            options={roomOptions.filter(({ value }) => value !== sourceRoomId)}
            {...field}
          />
        )}
      </FormField>
      <FormField control={form.control} name="childIds">
        {(field) => <ChildChoices roomId={sourceRoomId} {...field} />}
      </FormField>
    </FormScreen>
  );
}
