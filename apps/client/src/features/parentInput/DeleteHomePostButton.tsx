import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { IconButton } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { homePostWrite } from './homePostWrite';

export function DeleteHomePostButton({ docId }: { docId: string }): ReactElement | null {
  const { role } = useProfile();
  const navigator = useNavigator();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletePost = useRouteMutation('deleteHomePost', {
    invalidates: [...homePostWrite.invalidates, 'listDocuments'],
    successMessage: 'Deleted',
  });
  if (role === 'educator') {
    return null;
  }
  return (
    <>
      <IconButton icon={Trash} label="Delete post" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this post?"
          message="Its words, photos and comments will be deleted for good."
          confirmLabel="Delete"
          isDestructive
          isLoading={deletePost.isPending}
          onConfirm={() => deletePost.mutate({ docId }, { onSuccess: navigator.goBack })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
