import { getFullName, getShortName } from '@childcare/core/people/child.ts';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';
import { useProfile, useUserScope } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Avatar } from '../../ui/Avatar';
import { Chip, ChipScroller } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { PortfolioOffers } from '../portfolio/PortfolioOffers';
import { Journal } from './Journal';

export function JournalScreen(): ReactElement {
  const { wards } = useProfile();
  const { refreshProfile } = useUserScope();
  const navigator = useNavigator();
  const [selectedChildId, setSelectedChildId] = useState<string>();
  const child = wards.find((ward) => ward.id === selectedChildId) ?? wards[0];

  if (!child) {
    return (
      <Screen title="Journal" onRefresh={refreshProfile}>
        <PortfolioOffers />
        <EmptyState
          icon={Sprout}
          title="No journal to show"
          message="Your child’s journal appears here while your service has them linked to you."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Journal" hasOwnHeader isScrollable={false}>
      <Journal key={child.id} child={child} hasDays={!child.restricted}>
        <ChipScroller>
          {wards.length > 1 &&
            wards.map((ward) => (
              <Chip
                key={ward.id}
                role="radio"
                label={getShortName(ward)}
                leading={<Avatar name={getFullName(ward)} size={26} />}
                isSelected={ward.id === child.id}
                onPress={() => setSelectedChildId(ward.id)}
              />
            ))}
          <Chip
            isAction
            icon={HouseHeart}
            label="Share from home"
            onPress={() => navigator.open('HomePost', { childId: child.id })}
          />
        </ChipScroller>
        <PortfolioOffers />
      </Journal>
    </Screen>
  );
}
