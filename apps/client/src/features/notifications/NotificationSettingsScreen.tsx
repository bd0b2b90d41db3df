import { NOTIFICATION_KINDS, type NotificationKind } from '@childcare/core/notifications/notification.ts';
import { quietHoursSchema, type QuietHours } from '@childcare/core/notifications/quietHours.ts';
import type { NotificationSettings } from '@childcare/core/notifications/routes.ts';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { RowGroup } from '../../ui/Card';
import { DateTimeField } from '../../ui/DateTimeField';
import { SwitchRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { KIND_DETAILS } from './notificationKinds';
import { PushPermissionCard } from './PushPermissionCard';

/** Reports only a valid period. One that is still being typed stays here. */
function QuietHoursFields({ value, onChange }: { value: QuietHours; onChange(value: QuietHours): void }): ReactElement {
  const [invalidValue, setInvalidValue] = useState<QuietHours>();
  const shownValue = invalidValue ?? value;

  function changeTimes(changes: Partial<QuietHours>): void {
    const nextValue = { ...shownValue, ...changes };
    const isValid: boolean = quietHoursSchema.isValidSync(nextValue);
    setInvalidValue(isValid ? undefined : nextValue);
    if (isValid) {
      onChange(nextValue);
    }
  }

  return (
    <Row gap={12} style={{ padding: 16, alignItems: 'flex-start' }}>
      <Column fills>
        <DateTimeField
          mode="time"
          label="From"
          value={shownValue.startTime}
          onChange={(startTime) => changeTimes({ startTime })}
        />
      </Column>
      <Column fills>
        <DateTimeField
          mode="time"
          label="Until"
          value={shownValue.endTime}
          error={invalidValue && 'Choose two different times'}
          onChange={(endTime) => changeTimes({ endTime })}
        />
      </Column>
    </Row>
  );
}

function SettingsFields({ savedSettings }: { savedSettings: NotificationSettings }): ReactElement {
  const { role, services } = useProfile();
  const save = useRouteMutation('saveNotificationSettings', { invalidates: ['getNotificationSettings'] });
  const settings = save.isPending ? save.variables : savedSettings;
  const { mutedKinds, quietHours } = settings;
  const timeZone = services[0]?.timeZone ?? 'Australia/Sydney';
  const setQuietHours = (value: QuietHours | null): void => save.mutate({ ...settings, quietHours: value });

  function switchKind(kind: NotificationKind, isOn: boolean): void {
    save.mutate({
      ...settings,
      mutedKinds: isOn ? mutedKinds.filter((muted) => muted !== kind) : [...mutedKinds, kind],
    });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Moon}
          tone="violet"
          title="Quiet hours"
          subtitle="Notifications wait until they end, by your service’s clock."
          value={quietHours !== null}
          onChange={(isOn) => setQuietHours(isOn ? { startTime: '19:00', endTime: '07:00', timeZone } : null)}
        />
        {quietHours && <QuietHoursFields value={quietHours} onChange={setQuietHours} />}
      </RowGroup>
      <Section title="Notify me about">
        <RowGroup>
          {NOTIFICATION_KINDS.filter((kind) => KIND_DETAILS[kind].roles.includes(role)).map((kind) => (
            <SwitchRow
              key={kind}
              title={KIND_DETAILS[kind].label}
              icon={KIND_DETAILS[kind].icon}
              tone={KIND_DETAILS[kind].tone}
              value={!mutedKinds.includes(kind)}
              onChange={(isOn) => switchKind(kind, isOn)}
            />
          ))}
        </RowGroup>
      </Section>
      <Text variant="caption" color="textSecondary">
        Everything still appears under the bell on Home.
        {role === 'parent' &&
          ' If none of your devices has notifications on, we e-mail you about messages, forms and important notices.'}
      </Text>
    </>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const query = useRouteQuery('getNotificationSettings', {});
  return (
    <Screen title="Notification settings">
      <PushPermissionCard showsDenied />
      <QueryBoundary query={query} subject="your settings">
        {(settings) => <SettingsFields savedSettings={settings} />}
      </QueryBoundary>
    </Screen>
  );
}
