import { getFullName } from '@childcare/core/people/child.ts';
import { findChildNameRanges } from '@childcare/core/privacy/findChildNameRanges.ts';
import type { ServiceChildName } from '@childcare/core/privacy/nameCandidates.ts';
import { createNameIndex } from '@childcare/core/privacy/nameIndex.ts';
import { useState, type ReactElement } from 'react';
import { useProfile, useUserScope } from '../../app/contexts';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface NameConfirmation {
  /**
   * Resolves to true when `text` names no child, or when the author confirms it.
   * A name that can mean `soleChildId`, the only child whose family gets the text, is no reason to ask.
   */
  confirmNames(text: string, soleChildId?: string): Promise<boolean>;
  sheet: ReactElement | null;
}

function listNamedChildren(text: string, children: ServiceChildName[], soleChildId?: string): ServiceChildName[] {
  // Asking once too often costs a tap, so a name that is also a common word counts too.
  const index = createNameIndex(children.map((child) => ({ ...child, ambiguousNames: [] })));
  const ranges = findChildNameRanges(text, index).filter(
    (range) => !range.children.some(({ id }) => id === soleChildId),
  );
  return [...new Set(ranges.flatMap((range) => range.children))];
}

/** For text that reaches families without redaction. */
export function useNameConfirmation(confirmLabel: string): NameConfirmation {
  const { api } = useUserScope();
  const { rooms } = useProfile();
  const [prompt, setPrompt] = useState<{ names: string[]; resolve(isConfirmed: boolean): void }>();

  async function confirmNames(text: string, soleChildId?: string): Promise<boolean> {
    // One room gives the children of its whole service.
    const roomIdsByServiceId = new Map(rooms.map((room) => [room.serviceId, room.id]));
    const responses = await Promise.all(
      [...roomIdsByServiceId.values()].map((roomId) => api.listNameCandidates({ roomId })),
    );
    const children = responses.flatMap((response) => response.children);
    const names = listNamedChildren(text, children, soleChildId).map(getFullName);
    return names.length === 0 || new Promise((resolve) => setPrompt({ names, resolve }));
  }

  function close(isConfirmed: boolean): void {
    prompt?.resolve(isConfirmed);
    setPrompt(undefined);
  }

  return {
    confirmNames,
    sheet: prompt ? (
      <ConfirmSheet
        title={prompt.names.length === 1 ? 'This names a child' : 'This names children'}
        message={`It mentions ${prompt.names.join(', ')}. Every family who gets it will read it exactly as you wrote it.`}
        confirmLabel={confirmLabel}
        cancelLabel="Keep editing"
        onConfirm={() => close(true)}
        onClose={() => close(false)}
      />
    ) : null,
  };
}
