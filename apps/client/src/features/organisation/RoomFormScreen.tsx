import { roomDetailsSchema } from '@childcare/core/organisation/organisation.ts';
import { useState, type ReactElement } from 'react';
import type { InferType } from 'yup';
import { FormScreen } from '../../api/FormScreen';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useDevice, useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { FormField } from '../../ui/FormField';
import { FormTextField } from '../../ui/FormTextField';
import { SelectField } from '../../ui/Select';

const DEFAULT_CAPACITY = 20;

export function RoomFormScreen({ roomId, serviceId }: { roomId?: string; serviceId?: string }): ReactElement {
  const { rooms, services } = useProfile();
  const room = rooms.find(({ id }) => id === roomId);
  const navigator = useNavigator();
  const [newRoomId] = useState(useDevice().createId);
  const saveRoom = useRouteMutation('saveRoom', { invalidates: ['getProfile'], successMessage: 'Room saved' });
  const form = useSchemaForm<InferType<typeof roomDetailsSchema>>({
    schema: roomDetailsSchema,
    defaultValues: room ?? { name: '', capacity: DEFAULT_CAPACITY, serviceId: serviceId ?? services[0]?.id },
    onSubmit: (values) => saveRoom.mutateAsync({ ...values, roomId: room?.id ?? newRoomId }).then(navigator.goBack),
  });

  return (
    <FormScreen title={room ? 'Edit room' : 'New room'} submitLabel="Save room" form={form}>
      <FormTextField control={form.control} name="name" label="Room name" autoCapitalize="words" />
      <FormTextField
        control={form.control}
        name="capacity"
        label="Capacity"
        hint="The most children at one time, from 1 to 60"
        inputMode="numeric"
      />
      {services.length > 1 && (
        <FormField control={form.control} name="serviceId">
          {(field) => (
            <SelectField
              label="Service"
              options={services.map(({ id, name }) => ({ value: id, label: name }))}
              {...field}
            />
          )}
        </FormField>
      )}
    </FormScreen>
  );
}
