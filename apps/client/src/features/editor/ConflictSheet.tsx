import { getContentErrors } from '@childcare/core/documents/contentErrors.ts';
import type { EditableDocument } from '@childcare/core/documents/editableDocument.ts';
import { mergeVersions, type ConflictChoice } from '@childcare/core/documents/mergeVersions.ts';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useUserScope } from '../../app/contexts';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/Stack';
import { discardEdit, holdEdit, queueSave } from '../documents/draftStore';
import type { WorkingDocument } from '../documents/workingDocument';
import { DocumentText } from './DocumentText';

interface Props {
  document: WorkingDocument;
  onClose(): void;
}

export function ConflictSheet({ document, onClose }: Props): ReactElement {
  const scope = useUserScope();
  const query = useRouteQuery('getEditableDocument', { docId: document.id });
  // A cached copy can predate the other device's change.
  const remoteDocument = query.data && query.data.version > (document.conflictingVersion ?? 0) ? query.data : undefined;

  async function resolveConflict(remote: EditableDocument, choice: ConflictChoice): Promise<void> {
    const content = mergeVersions(document.content, remote.content, choice);
    const edit = { content, expectedVersion: remote.version };
    if (choice === 'remote' && content.media.length === remote.content.media.length) {
      await discardEdit(scope, document.id);
    } else if (remote.status === 'published' || Object.keys(getContentErrors(content)).length > 0) {
      await holdEdit(scope, document.id, edit);
    } else {
      await queueSave(scope, document.id, edit);
    }
    onClose();
  }

  return (
    <Sheet
      title="Two versions"
      subtitle="Photos and files from both are kept, whichever you choose."
      onClose={onClose}
      footer={
        remoteDocument && <Button label="Keep both" onPress={() => void resolveConflict(remoteDocument, 'both')} />
      }
    >
      <QueryBoundary query={{ ...query, data: remoteDocument }} subject="the other version">
        {(remote) =>
          [
            {
              choice: 'local' as const,
              label: 'On this device',
              action: 'Keep only this device’s version',
              content: document.content,
            },
            {
              choice: 'remote' as const,
              label: 'From another device',
              action: 'Keep only the other version',
              content: remote.content,
            },
          ].map(({ choice, label, action, content }) => (
            <Card key={choice}>
              <Row>
                <Badge label={label} tone={choice === 'local' ? 'amber' : 'blue'} />
              </Row>
              <DocumentText content={content} />
              <Button
                label={action}
                variant="secondary"
                isCompact
                onPress={() => void resolveConflict(remote, choice)}
              />
            </Card>
          ))
        }
      </QueryBoundary>
    </Sheet>
  );
}
