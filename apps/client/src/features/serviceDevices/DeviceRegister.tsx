import type { RouteName, RouteOutput } from '@childcare/core/api/routes.ts';
import { formatTime } from '@childcare/core/dates/formatDate.ts';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useProfile } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { RadioGroup } from '../../ui/Choice';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { getTimeZone } from '../rooms/serviceDetails';

const INVALIDATED_ROUTES: RouteName[] = ['listServiceDevices', 'getProfile'];
const ENFORCEMENT_OPTIONS = [
  {
    value: true,
    label: 'Approved devices only',
    description: 'On any other device, staff can’t add, see or export photos and videos.',
  },
  { value: false, label: 'Any device', description: 'The register is kept, but not enforced.' },
];
const GROUPS = [
  { status: 'requested', title: 'Asking for approval', tone: 'amber' },
  { status: 'approved', title: 'Approved', tone: 'green' },
  { status: 'revoked', title: 'Revoked', tone: 'neutral' },
] as const;

export function DeviceRegister({ isEnforced, devices }: RouteOutput<'listServiceDevices'>): ReactElement {
  const timeZone = getTimeZone(useProfile());
  const setEnforcement = useRouteMutation('setDeviceEnforcement', {
    invalidates: INVALIDATED_ROUTES,
    successMessage: 'Saved',
  });
  const setStatus = useRouteMutation('setDeviceStatus', { invalidates: INVALIDATED_ROUTES });

  function renderButton(
    serviceDeviceId: string,
    name: string,
    status: 'approved' | 'revoked',
    label: string,
  ): ReactElement {
    return (
      <Button
        label={label}
        aria-label={`${label} ${name}`}
        variant={status === 'approved' ? 'secondary' : 'text'}
        isCompact
        onPress={() => setStatus.mutate({ serviceDeviceId, status })}
      />
    );
  }

  return (
    <>
      <RadioGroup
        label="Where staff can use photos"
        options={ENFORCEMENT_OPTIONS}
        value={isEnforced ?? undefined}
        onChange={(value) => setEnforcement.mutate({ isEnforced: value })}
      />
      {GROUPS.filter(({ status }) => devices.some((device) => device.status === status)).map(
        ({ status, title, tone }) => (
          <Section key={status} title={title}>
            <RowGroup>
              {devices
                .filter((device) => device.status === status)
                .map(({ id, name, requesterName, changedAt }) => (
                  <ListRow
                    key={id}
                    title={name}
                    subtitle={`${requesterName} · ${formatTime(changedAt, timeZone, 'd MMM yyyy')}`}
                    icon={status === 'requested' ? undefined : TabletSmartphone}
                    tone={tone}
                    trailing={
                      <>
                        {status !== 'revoked' &&
                          renderButton(id, name, 'revoked', status === 'requested' ? 'Decline' : 'Revoke')}
                        {status !== 'approved' && renderButton(id, name, 'approved', 'Approve')}
                      </>
                    }
                  />
                ))}
            </RowGroup>
          </Section>
        ),
      )}
    </>
  );
}
