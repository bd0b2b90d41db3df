import type { RouteOutput } from '@childcare/core/api/routes.ts';
import { formatAge, formatDate } from '@childcare/core/dates/formatDate.ts';
import { formatBookedWeekdays, getFullName, getShortName, PHOTO_CONSENT_LABELS } from '@childcare/core/people/child.ts';
import { PORTFOLIO_OFFER_DAY_COUNT } from '@childcare/core/portfolio/portfolio.ts';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Cake from 'lucide-react-native/icons/cake';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ParentInputSection } from '../forms/ParentInputSection';
import { DeleteChildButton } from '../ownership/DeleteChildButton';
import { useToday } from '../rooms/useToday';
import { ArchiveButton } from './ArchiveButton';
import { getRoomNames } from './describePerson';
import { GuardianSection } from './GuardianSection';
import { PEOPLE_ROUTE_NAMES } from './peopleRouteNames';
import { ProfileHeader } from './ProfileHeader';

function ChildProfile({ child, guardians }: RouteOutput<'getChild'>): ReactElement {
  const profile = useProfile();
  const navigator = useNavigator();
  const today = useToday(child.roomId);
  const setArchived = useRouteMutation('setChildArchived', { invalidates: PEOPLE_ROUTE_NAMES });
  const [offersPortfolio, setOffersPortfolio] = useState(true);
  const consentSource =
    child.effectivePhotoConsent === child.photoConsent ? 'Photo consent' : 'Photo consent, as chosen by the family';

  return (
    <>
      <ProfileHeader
        name={getFullName(child)}
        subtitle={`${formatAge(child.birthDate, today)} · ${getRoomNames(profile, [child.roomId])}`}
        isArchived={child.archived}
        subject={{ subjectType: 'child', subjectId: child.id }}
        photoId={child.photoId}
      />
      {child.alertText !== '' && <Banner icon={TriangleAlert} tone="red" message={child.alertText} />}
      <RowGroup>
        <ListRow
          title="Journal"
          subtitle="Stories, photos, days and portfolio"
          icon={BookHeart}
          tone="green"
          onPress={() => navigator.open('ChildJournal', { childId: child.id })}
        />
      </RowGroup>
      <RowGroup>
        <ListRow title={formatDate(child.birthDate)} subtitle="Date of birth" icon={Cake} tone="rose" />
        <ListRow
          title={formatBookedWeekdays(child.bookedWeekdays)}
          subtitle="Booked days"
          icon={CalendarDays}
          tone="amber"
        />
        <ListRow
          title={PHOTO_CONSENT_LABELS[child.effectivePhotoConsent]}
          subtitle={consentSource}
          icon={Camera}
          tone="violet"
        />
        {child.notes !== '' && (
          <ListRow title="Notes" subtitle={child.notes} subtitleLineCount={0} icon={NotebookPen} tone="blue" />
        )}
      </RowGroup>
      <GuardianSection child={child} guardians={guardians} />
      <ParentInputSection childId={child.id} />
      {profile.role === 'admin' && (
        <ArchiveButton
          name={getShortName(child)}
          consequence="Their records are hidden from lists, reports and their family."
          isArchived={child.archived}
          isLoading={setArchived.isPending}
          onChange={(archived) => setArchived.mutate({ childId: child.id, archived, offersPortfolio })}
        >
          <RowGroup>
            <SwitchRow
              title="Offer the family a portfolio"
              subtitle={`They have ${PORTFOLIO_OFFER_DAY_COUNT} days to download it.`}
              value={offersPortfolio}
              onChange={setOffersPortfolio}
            />
          </RowGroup>
        </ArchiveButton>
      )}
      {profile.role === 'admin' && child.archived && <DeleteChildButton child={child} />}
    </>
  );
}

export function ChildScreen({ childId }: { childId: string }): ReactElement {
  const isAdmin = useProfile().role === 'admin';
  const navigator = useNavigator();
  const query = useRouteQuery('getChild', { childId });
  return (
    <Screen
      title="Child"
      onRefresh={query.refetch}
      actions={
        isAdmin &&
        query.data && (
          <Button label="Edit" variant="text" isCompact onPress={() => navigator.open('ChildForm', { childId })} />
        )
      }
    >
      <QueryBoundary query={query} subject="this child">
        {(data) => <ChildProfile {...data} />}
      </QueryBoundary>
    </Screen>
  );
}
