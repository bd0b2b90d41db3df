import type { DocumentLink } from '@childcare/core/documents/editableDocument.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { ListRow } from '../../ui/ListRow';
import type { ContentFieldProps } from './contentFieldProps';
import { LinkPickerSheet } from './LinkPickerSheet';

export function LinksRow({
  storedLinks,
  ...fieldProps
}: ContentFieldProps & { storedLinks: DocumentLink[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const users = usePagedRouteQuery('listLinkableUsers', {}).data ?? [];
  const namesById = new Map([...storedLinks, ...users, ...useProfile().rooms].map(({ id, name }) => [id, name]));
  const linkedIds = [...fieldProps.content.linkedUserIds, ...fieldProps.content.linkedRoomIds];
  const links = linkedIds.flatMap((id) => (namesById.has(id) ? [{ id, name: namesById.get(id) ?? '' }] : []));
  const summary =
    links.length === linkedIds.length
      ? links.map(({ name }) => name).join(', ')
      : formatCount(linkedIds.length, 'link', 'links');
  return (
    <>
      <ListRow
        title="Links"
        subtitle={summary || 'Educators, parents and rooms'}
        icon={Link}
        tone="blue"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LinkPickerSheet {...fieldProps} links={links} onClose={() => setIsOpen(false)} />}
    </>
  );
}
