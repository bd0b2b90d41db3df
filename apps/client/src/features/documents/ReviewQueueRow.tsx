import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useNavigator } from '../../navigation/useNavigator';
import { ListRow } from '../../ui/ListRow';
import { getDisplayTitle } from './draftStore';
import { useReviewQueue } from './useReviewQueue';

export function ReviewQueueRow(): ReactElement {
  const navigator = useNavigator();
  const { query, documents } = useReviewQueue();
  const [oldestDocument] = documents;
  return (
    <ListRow
      title={oldestDocument ? `${documents.length}${query.hasNextPage ? '+' : ''} to review` : 'Review'}
      subtitle={
        oldestDocument ? `Waiting longest: ${getDisplayTitle(oldestDocument)}` : 'Documents that educators submit'
      }
      icon={ClipboardCheck}
      tone="amber"
      onPress={() => navigator.open('ReviewQueue')}
    />
  );
}
