import type { TaggedChild } from '@childcare/core/documents/editableDocument.ts';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useNavigator } from '../../navigation/useNavigator';
import { ListRow } from '../../ui/ListRow';
import { DocumentActionsSheet } from '../documents/DocumentActionsSheet';
import { ConflictSheet } from './ConflictSheet';
import { PublishSheet } from './PublishSheet';
import type { Editor } from './useEditor';
import type { EditorCommands } from './useEditorCommands';

interface Props {
  editor: Editor;
  commands: EditorCommands;
  knownChildren: TaggedChild[];
}

export function EditorSheets({ editor, commands, knownChildren }: Props): ReactElement | null {
  const navigator = useNavigator();
  const { document, session } = editor;
  switch (commands.openSheetName) {
    case 'publish':
    case 'preview':
      return (
        <PublishSheet
          document={document}
          knownChildren={knownChildren}
          isPublishing={commands.isRunning}
          onChange={session.change}
          onPublish={commands.openSheetName === 'publish' ? commands.publish : undefined}
          onClose={commands.closeSheet}
        />
      );
    case 'conflict':
      return <ConflictSheet document={document} onClose={commands.closeSheet} />;
    case 'actions':
      return (
        <DocumentActionsSheet document={document} onFinished={navigator.goBack} onClose={commands.closeSheet}>
          <ListRow title="Preview as family" icon={Eye} onPress={() => commands.openSheet('preview')} />
        </DocumentActionsSheet>
      );
    case undefined:
      return null;
  }
}
