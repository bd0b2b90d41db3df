import { deviceRequestSchema } from '@childcare/core/serviceDevices/routes.ts';
import type { DeviceStatus } from '@childcare/core/serviceDevices/serviceDevice.ts';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useProfile } from '../../app/contexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Text } from '../../ui/Text';

export function ThisDeviceCard({ status }: { status: DeviceStatus | undefined }): ReactElement {
  const isAdmin = useProfile().role === 'admin';
  const requestApproval = useRouteMutation('requestDeviceApproval', {
    invalidates: ['listServiceDevices', 'getProfile'],
  });
  const form = useSchemaForm<{ name: string }>({
    schema: deviceRequestSchema,
    defaultValues: { name: '' },
    onSubmit: (values) => requestApproval.mutateAsync(values),
  });

  if (status === 'approved') {
    return <Banner icon={ShieldCheck} tone="green" message="This device is approved." />;
  }
  if (status === 'requested') {
    return <Banner icon={Hourglass} tone="amber" message="Waiting for an admin to approve this device." />;
  }
  return (
    <Card style={{ gap: 12 }}>
      <Text variant="heading" role="heading">
        {status === 'revoked' ? 'This device’s approval was removed' : 'This device isn’t on the register'}
      </Text>
      <FormTextField
        control={form.control}
        name="name"
        label="Device name"
        hint="Such as “Possums tablet”"
        onSubmitEditing={form.submit}
      />
      <FieldError message={form.errorMessage} />
      <Button
        label={isAdmin ? 'Approve this device' : 'Ask for approval'}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </Card>
  );
}
