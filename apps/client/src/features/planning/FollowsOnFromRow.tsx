import type { FollowUp } from '@childcare/core/planning/followUp.ts';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { useNavigator } from '../../navigation/useNavigator';
import { ListRow } from '../../ui/ListRow';

export function FollowsOnFromRow({ followUp: { sourceDocId, sourceTitle } }: { followUp: FollowUp }): ReactElement {
  const navigator = useNavigator();
  return (
    <ListRow
      title="Follows on from"
      subtitle={sourceTitle ?? 'A document in another room'}
      icon={CornerDownRight}
      tone="rose"
      onPress={sourceTitle === null ? undefined : () => navigator.open('Document', { docId: sourceDocId })}
    />
  );
}
