import type { DocumentContent } from '@childcare/core/documents/documentContent.ts';
import { omitEmptySections } from '@childcare/core/richText/sections.ts';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getDisplayTitle } from '../documents/draftStore';
import { RichTextView } from '../reading/RichTextView';

export function DocumentText({ content }: { content: DocumentContent }): ReactElement {
  return (
    <Column gap={8}>
      <Text variant="title" selectable>
        {getDisplayTitle(content)}
      </Text>
      <RichTextView body={omitEmptySections(content.body)} />
      {content.staffNotes !== '' && (
        <Text color="textSecondary" selectable>
          Staff notes: {content.staffNotes}
        </Text>
      )}
    </Column>
  );
}
