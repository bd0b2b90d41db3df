import { getFullName } from '@childcare/core/people/child.ts';
import type { DocumentView, StaffDetails } from '@childcare/core/reading/documentView.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

export function StaffDetailsCard({
  document,
  details,
}: {
  document: DocumentView;
  details: StaffDetails;
}): ReactElement {
  const { colors } = useTheme();
  const fields = [
    { label: 'Returned with a note', text: details.returnNote },
    {
      label: 'Still uploading',
      text: details.incompleteUploadCount > 0 && formatCount(details.incompleteUploadCount, 'item'),
    },
    { label: 'Children', text: document.children.map(getFullName).join(', ') || 'None tagged' },
    { label: 'Room', text: details.room?.name },
    { label: 'Linked to', text: details.linkedNames.join(', ') },
    { label: 'Staff notes', text: details.staffNotes.trim() },
  ].filter((field) => field.text);

  return (
    <Card style={{ backgroundColor: colors.background }}>
      <Row gap={6}>
        <Lock size={14} color={colors.textSecondary} />
        <Text variant="label" color="textSecondary" role="heading" aria-level={2}>
          Only staff see this
        </Text>
      </Row>
      {fields.map(({ label, text }) => (
        <Column key={label}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text selectable>{text}</Text>
        </Column>
      ))}
    </Card>
  );
}
