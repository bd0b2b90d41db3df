import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { useShareExport } from './useShareExport';

export function ExportPdfButton({ docId }: { docId: string }): ReactElement {
  const { mutate, isPending } = useShareExport((api) => api.exportDocumentPdf({ docId }));
  return (
    <Chip
      label={isPending ? 'Exporting…' : 'Export PDF'}
      icon={FileText}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
