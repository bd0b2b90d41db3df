import { FlashList } from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnsentEntries } from '../../sync/useOutbox';
import { Banner } from '../../ui/Banner';
import { GroupedRow } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useContentStyle } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { OutboxEntryRow } from './OutboxEntryRow';

export function WaitingToSendScreen(): ReactElement {
  const entries = useUnsentEntries();
  const contentStyle = useContentStyle('reading');
  if (entries.length === 0) {
    return (
      <Screen title="Waiting to send">
        <EmptyState
          icon={CloudCheck}
          title="Everything has been sent"
          message="Anything you do offline waits here until you’re back online."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Waiting to send" isScrollable={false}>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        contentContainerStyle={{ ...contentStyle, paddingBottom: 24 }}
        ListHeaderComponent={
          <View style={{ paddingBottom: 16 }}>
            <Banner icon={ShieldCheck} tone="green" message="Everything here is saved on this device." />
          </View>
        }
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
            <OutboxEntryRow key={item.id} entry={item} />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}
