import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import type { ScreenTarget } from '../../navigation/screenParams';
import { listOmittedSections } from '../../navigation/sections';
import { useNavigator } from '../../navigation/useNavigator';
import { useSectionCounts } from '../../navigation/useSectionCounts';
import { CountBadge } from '../../ui/Badge';
import { RowGroup } from '../../ui/Card';
import { useLayout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { getServiceName } from '../rooms/serviceDetails';

export function MoreScreen(): ReactElement {
  const profile = useProfile();
  const navigator = useNavigator();
  const counts = useSectionCounts();
  const layout = useLayout();
  return (
    <Screen title="More" eyebrow={getServiceName(profile)}>
      <RowGroup>
        {listOmittedSections(profile.role, layout === 'tablet' ? 'tablet' : 'phone').map(
          ({ screenName, label, icon, tone }) => (
            <ListRow
              key={screenName}
              title={label}
              icon={icon}
              tone={tone}
              trailing={counts[screenName] ? <CountBadge count={counts[screenName]} /> : undefined}
              onPress={() => navigator.open(...([screenName] as ScreenTarget))}
            />
          ),
        )}
      </RowGroup>
    </Screen>
  );
}
