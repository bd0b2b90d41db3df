import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../app/contexts';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { useDocumentActions } from '../documents/useDocumentActions';
import type { WorkingDocument } from '../documents/workingDocument';
import type { EditorCommands } from './useEditorCommands';

interface Props {
  document: WorkingDocument;
  commands: EditorCommands;
  isWide: boolean;
}

export function EditorButtons({ document, commands, isWide }: Props): ReactElement {
  const actions = useDocumentActions(document);
  const isAdmin = useProfile().role === 'admin';
  const { staffOnly, childIds } = document.content;
  const isForFiling = staffOnly && childIds.length === 0;
  const canPublish = actions.includes('publish') && !isForFiling;
  // An admin, such as a sole educator, has nobody to ask for a review.
  const canSubmit = actions.includes('submit') && (!isAdmin || isForFiling);
  const isSaveOnly = !canPublish && !canSubmit;
  const buttonProps = { isCompact: isWide, disabled: commands.isRunning, style: !isWide && styles.stretched };

  return (
    <Row wraps={!isWide}>
      <Button
        {...buttonProps}
        label={document.status === 'draft' ? 'Save draft' : 'Save changes'}
        variant={isSaveOnly ? 'primary' : 'text'}
        style={isSaveOnly && buttonProps.style}
        onPress={commands.save}
      />
      {isWide && !staffOnly && (
        <Button
          {...buttonProps}
          label="Preview as family"
          icon={Eye}
          variant="secondary"
          onPress={() => commands.openSheet('preview')}
        />
      )}
      {canSubmit && (
        <Button
          {...buttonProps}
          label="Submit"
          variant={canPublish ? 'secondary' : 'primary'}
          onPress={commands.submit}
        />
      )}
      {canPublish && <Button {...buttonProps} label="Publish" onPress={() => commands.openSheet('publish')} />}
    </Row>
  );
}

export function MoreActionsButton({ commands }: { commands: EditorCommands }): ReactElement {
  return <IconButton icon={Ellipsis} label="More actions" onPress={() => commands.openSheet('actions')} />;
}

const styles = StyleSheet.create({ stretched: { flexGrow: 1 } });
