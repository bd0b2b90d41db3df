import type { Profile } from '@childcare/core/accounts/profile.ts';
import {
  noticeContentSchema,
  type Notice,
  type NoticeContent,
  type NoticeScope,
} from '@childcare/core/notices/notice.ts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../api/FormScreen';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useProfile, useUserScope } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { RowGroup } from '../../ui/Card';
import type { Option } from '../../ui/Choice';
import { FormField } from '../../ui/FormField';
import { FormTextField } from '../../ui/FormTextField';
import { SwitchRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SelectField } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { useNameConfirmation } from '../privacy/useNameConfirmation';
import { findRoomService } from '../rooms/serviceDetails';
import { NOTICE_ROUTE_NAMES } from './noticeRouteNames';

type Values = Omit<NoticeContent, 'scope'>;

const valuesSchema = noticeContentSchema.omit(['scope']);

function listScopeOptions(profile: Profile): (Option<string> & { scope: NoticeScope })[] {
  const { rooms, services, organisation } = profile;
  return [
    ...rooms.map(({ id, name }) => ({
      scope: 'room' as const,
      value: id,
      label: name,
      description: `Room at ${findRoomService(profile, id)?.name}`,
    })),
    ...services.map(({ id, name }) => ({
      scope: 'service' as const,
      value: id,
      label: name,
      description: 'The whole service',
    })),
    {
      scope: 'org',
      value: organisation.id,
      label: 'Every family',
      description: `All services of ${organisation.name}`,
    },
  ];
}

function NoticeComposer({ notice }: { notice?: Notice }): ReactElement {
  const profile = useProfile();
  const navigator = useNavigator();
  const { api, device, invalidateRoutes } = useUserScope();
  const [noticeId] = useState(() => notice?.id ?? device.createId());
  const { confirmNames, sheet } = useNameConfirmation(notice ? 'Save anyway' : 'Post anyway');
  const scopeOptions = listScopeOptions(profile);
  const soleRoomId = profile.rooms.length === 1 ? profile.rooms[0]?.id : undefined;
  const { scopeId = soleRoomId ?? '', title = '', body = '', isImportant = false } = notice ?? {};

  const form = useSchemaForm<Values>({
    schema: valuesSchema,
    defaultValues: { scopeId, title, body, isImportant },
    async onSubmit(values) {
      if (!(await confirmNames(`${values.title}\n${values.body}`))) {
        return;
      }
      const scope = scopeOptions.find((option) => option.value === values.scopeId)?.scope ?? 'room';
      await api.saveNotice({ ...values, scope, noticeId });
      await invalidateRoutes(NOTICE_ROUTE_NAMES);
      device.feedback.showToast(notice ? 'Notice saved' : 'Notice posted', 'success');
      navigator.goBack();
    },
  });

  return (
    <FormScreen
      title={notice ? 'Edit notice' : 'New notice'}
      submitLabel={notice ? 'Save changes' : 'Post notice'}
      form={form}
    >
      {notice ? (
        <Text color="textSecondary">Posted to {notice.scopeName}</Text>
      ) : (
        <FormField control={form.control} name="scopeId">
          {(props) => <SelectField label="Who is it for?" options={scopeOptions} {...props} />}
        </FormField>
      )}
      <FormTextField control={form.control} name="title" label="Title" />
      <FormTextField control={form.control} name="body" label="Message" multiline style={{ minHeight: 180 }} />
      <RowGroup>
        <FormField control={form.control} name="isImportant">
          {({ value, onChange }) => (
            <SwitchRow
              title="Important"
              subtitle="It stands out, and parents without the phone app get an e-mail."
              icon={TriangleAlert}
              tone="rose"
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      </RowGroup>
      {sheet}
    </FormScreen>
  );
}

function StoredNoticeComposer({ noticeId }: { noticeId: string }): ReactElement {
  const query = useRouteQuery('getNotice', { noticeId });
  if (query.data) {
    return <NoticeComposer notice={query.data} />;
  }
  return (
    <Screen title="Edit notice">
      <QueryBoundary query={query} subject="this notice">
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

export function NoticeComposerScreen({ noticeId }: { noticeId?: string }): ReactElement {
  return noticeId === undefined ? <NoticeComposer /> : <StoredNoticeComposer noticeId={noticeId} />;
}
