import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Quote from 'lucide-react-native/icons/quote';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement, type RefObject } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDevice } from '../../app/contexts';
import { IconButton } from '../../ui/Button';
import { LinkAddressSheet } from './LinkAddressSheet';
import type { Format, RichTextEditorHandle, SelectionState } from './richTextEditorProps';

const FORMAT_BUTTONS: { format: Format; label: string; icon: LucideIcon }[] = [
  { format: 'bold', label: 'Bold', icon: Bold },
  { format: 'italic', label: 'Italic', icon: Italic },
  { format: 'heading', label: 'Heading', icon: Heading2 },
  { format: 'bulletList', label: 'Bulleted list', icon: List },
  { format: 'orderedList', label: 'Numbered list', icon: ListOrdered },
  { format: 'blockquote', label: 'Quote', icon: Quote },
];

interface Props {
  editorRef: RefObject<RichTextEditorHandle | null>;
  selection: SelectionState | undefined;
}

export function FormatToolbar({ editorRef, selection }: Props): ReactElement {
  const { feedback } = useDevice();
  const [isEditingLink, setIsEditingLink] = useState(false);

  function editLink(): void {
    if (selection?.hasSelectedText || selection?.linkHref) {
      setIsEditingLink(true);
    } else {
      feedback.showToast('Select the words to link first', 'error');
    }
  }

  return (
    <>
      <ScrollView
        horizontal
        role="toolbar"
        aria-label="Formatting"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.toolbar}
      >
        {FORMAT_BUTTONS.map(({ format, label, icon }) => (
          <IconButton
            key={format}
            role="checkbox"
            aria-checked={Boolean(selection?.activeFormats[format])}
            icon={icon}
            label={label}
            variant={selection?.activeFormats[format] ? 'secondary' : 'plain'}
            onPress={() => editorRef.current?.toggleFormat(format)}
          />
        ))}
        <IconButton
          icon={Link}
          label="Web link"
          variant={selection?.linkHref ? 'secondary' : 'plain'}
          onPress={editLink}
        />
        <IconButton icon={Undo2} label="Undo" onPress={() => editorRef.current?.undo()} />
      </ScrollView>
      {isEditingLink && (
        <LinkAddressSheet
          href={selection?.linkHref}
          onChange={(href) => editorRef.current?.setLink(href)}
          onClose={() => setIsEditingLink(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ toolbar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -12 } });
