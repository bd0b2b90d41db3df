import type { Ward } from '@childcare/core/accounts/profile.ts';
import { formatTime } from '@childcare/core/dates/formatDate.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveRoutes } from '../../api/useChannels';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/tokens';
import { getTimeZone } from '../rooms/serviceDetails';
import { useToday } from '../rooms/useToday';

interface DayFactProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  value: string;
}

function DayFact({ icon, tone, label, value }: DayFactProps): ReactElement {
  return (
    <Row accessible aria-label={`${label} ${value}`} role="group" style={styles.fact}>
      <IconTile icon={icon} tone={tone} size={36} />
      <Column style={styles.factText}>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="strong">{value}</Text>
      </Column>
    </Row>
  );
}

function WardDayCard({ ward }: { ward: Ward }): ReactElement | null {
  const timeZone = getTimeZone(useProfile(), ward.roomId);
  const day = useRouteQuery('getWardAttendance', { childId: ward.id, date: useToday(ward.roomId) }).data;
  const name = getShortName(ward);
  if (!day || (day.visits.length === 0 && !day.absent)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {day.absent && <DayFact icon={UserX} tone="rose" label={name} value="Absent today" />}
      {day.visits.map(({ signInAt, signOutAt }, index) => (
        <Fragment key={index}>
          <DayFact icon={UserCheck} tone="green" label={`${name} in`} value={formatTime(signInAt, timeZone)} />
          {signOutAt && (
            <DayFact icon={House} tone="blue" label={`${name} out`} value={formatTime(signOutAt, timeZone)} />
          )}
        </Fragment>
      ))}
    </Card>
  );
}

/** Today's arrival and departure of each ward who has a record, on the parent's Home. */
export function WardDayCards({ wards }: { wards: Ward[] }): ReactElement {
  useLiveRoutes([`user:${useProfile().userId}`], ['getWardAttendance']);
  return (
    <>
      {wards
        .filter((ward) => !ward.restricted)
        .map((ward) => (
          <WardDayCard key={ward.id} ward={ward} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 10, marginBottom: 12 },
  fact: { flexGrow: 1, flexBasis: '40%' },
  factText: { flexShrink: 1 },
});
