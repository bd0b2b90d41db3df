import type { RouteInput, RouteOutput } from '@childcare/core/api/routes.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { useProfile, useUserScope } from '../../app/contexts';
import type { UserScope } from '../../app/userScope';
import type { PickedFile } from '../../device/mediaPicker';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { EmptyState } from '../../ui/EmptyState';
import { FieldError } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SelectField } from '../../ui/Select';
import { RowsSkeleton } from '../../ui/Skeleton';
import { PEOPLE_ROUTE_NAMES } from '../people/peopleRouteNames';
import { RosterPreview } from './RosterPreview';

interface RosterRequest extends RouteInput<'previewRoster'> {
  file: PickedFile;
}

async function sendRoster<Name extends 'previewRoster' | 'importRoster'>(
  { api, device }: UserScope,
  routeName: Name,
  file: PickedFile,
  input: RouteInput<Name>,
): Promise<RouteOutput<Name>> {
  const filePath = await device.files.importFile(file.uri);
  return (await api
    .upload(routeName, input, filePath, () => {})
    .finally(() => device.files.remove(filePath))) as RouteOutput<Name>;
}

export function RosterImportScreen(): ReactElement {
  const scope = useUserScope();
  const { services } = useProfile();
  const navigator = useNavigator();
  const [sendsInvites, setSendsInvites] = useState(false);
  const preview = useMutation({
    mutationFn: ({ file, ...input }: RosterRequest) => sendRoster(scope, 'previewRoster', file, input),
  });
  const rosterImport = useMutation({
    mutationFn: ({ file, ...input }: RosterRequest) =>
      sendRoster(scope, 'importRoster', file, { ...input, sendsInvites }),
    async onSuccess({ childCount, inviteCount }) {
      await Promise.all([scope.refreshProfile(), scope.invalidateRoutes(PEOPLE_ROUTE_NAMES)]);
      scope.device.feedback.showToast(
        `Added ${formatCount(childCount, 'child', 'children')}, sent ${formatCount(inviteCount, 'invite')}`,
        'success',
      );
      navigator.goBack();
    },
  });
  const request = preview.variables;

  async function chooseFile(): Promise<void> {
    const [file] = await scope.device.picker.openFilePicker();
    if (file) {
      preview.mutate({ file, serviceId: request?.serviceId ?? services[0]?.id ?? '' });
    }
  }

  if (!request) {
    return (
      <Screen title="Import a roster">
        <EmptyState
          icon={FileSpreadsheet}
          title="Bring your roster across"
          message="Choose a CSV or Excel file with each child’s name, date of birth and room. You’ll see a preview before anything changes."
          action={<Button label="Choose a file" onPress={() => void chooseFile()} />}
        />
      </Screen>
    );
  }

  const childCount = preview.data?.newChildren.length ?? 0;
  const error = preview.error ?? rosterImport.error;
  const footer = preview.data?.errors.length === 0 && (
    <>
      <Choice
        role="checkbox"
        label="E-mail the guardians their invites now"
        isChecked={sendsInvites}
        onPress={() => setSendsInvites(!sendsInvites)}
      />
      <Button
        label={childCount > 0 ? `Import ${formatCount(childCount, 'child', 'children')}` : 'Send invites'}
        disabled={childCount === 0 && !sendsInvites}
        isLoading={rosterImport.isPending}
        onPress={() => rosterImport.mutate(request)}
      />
    </>
  );

  return (
    <Screen title="Import a roster" footer={footer}>
      <RowGroup>
        <ListRow
          title={request.file.name || 'Your file'}
          icon={FileSpreadsheet}
          trailing={<Button label="Choose again" variant="text" isCompact onPress={() => void chooseFile()} />}
        />
      </RowGroup>
      {services.length > 1 && (
        <SelectField
          label="Import into"
          options={services.map(({ id, name }) => ({ value: id, label: name }))}
          value={request.serviceId}
          onChange={(serviceId) => preview.mutate({ ...request, serviceId })}
        />
      )}
      <FieldError message={error ? getErrorMessage(error) : undefined} />
      {preview.isPending && <RowsSkeleton />}
      {preview.data && (
        <RosterPreview
          preview={preview.data}
          onChangeFields={(fields) => preview.mutate({ ...request, fields: fields.join(',') })}
        />
      )}
    </Screen>
  );
}
