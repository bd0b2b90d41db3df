import { formatCount } from '@childcare/core/text/formatCount.ts';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { ListRow } from '../../ui/ListRow';
import { getDisplayTitle } from '../documents/draftStore';
import { useOwnDrafts } from '../documents/useOwnDrafts';
import { MediaImage } from '../media/MediaImage';

export function DraftsRow(): ReactElement {
  const { userId } = useProfile();
  const navigator = useNavigator();
  const { draftCount, drafts } = useOwnDrafts();
  const [latestDraft] = drafts;
  if (!latestDraft) {
    return <ListRow title="No drafts" subtitle="Anything you start is kept here" icon={PenLine} tone="violet" />;
  }
  const [coverMedia] = latestDraft.content.media;
  return (
    <ListRow
      title={formatCount(draftCount, 'draft')}
      subtitle={`Latest: ${getDisplayTitle(latestDraft.content)}`}
      subtitleLineCount={1}
      icon={PenLine}
      tone="violet"
      leading={
        coverMedia && (
          <MediaImage media={coverMedia} variant="thumbnail" style={{ width: 44, height: 44, borderRadius: 13 }} />
        )
      }
      onPress={() =>
        draftCount === 1
          ? navigator.open('Editor', { docId: latestDraft.id })
          : navigator.open('Documentation', { status: 'draft', authorId: userId })
      }
    />
  );
}
