import { useRef, useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { Card, RowGroup } from '../../ui/Card';
import { FieldError } from '../../ui/Field';
import { useContentStyle, useLayout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useDocumentActions } from '../documents/useDocumentActions';
import type { WorkingDocument } from '../documents/workingDocument';
import { OutcomesCard, OutcomesRow } from '../frameworks/OutcomesField';
import { MediaSection } from '../media/MediaSection';
import { FollowsOnFromRow } from '../planning/FollowsOnFromRow';
import { useDocumentFollowUps } from '../planning/useFollowUps';
import { FormatToolbar } from '../richText/FormatToolbar';
import type { RichTextEditorHandle, SelectionState } from '../richText/richTextEditorProps';
import { BodyField } from './BodyField';
import { ChildrenField } from './ChildrenField';
import { DateRow, RoomRow, StaffNotesRow, StaffOnlyRow } from './DetailRows';
import { EditorButtons, MoreActionsButton } from './EditorButtons';
import { EditorNotices } from './EditorNotices';
import { EditorSheets } from './EditorSheets';
import { LinksRow } from './LinksRow';
import { ReadOnlyDocument } from './ReadOnlyDocument';
import { SaveStatus } from './SaveStatus';
import { TemplateChip } from './TemplateChip';
import { TitleField } from './TitleField';
import { useCaretScroll } from './useCaretScroll';
import { useEditor } from './useEditor';
import { useEditorCommands } from './useEditorCommands';
import { useKnownChildren } from './useKnownChildren';

// Keeps the toolbar in view while a long body scrolls.
const STICKY_STYLE = Platform.select({ web: { position: 'sticky', top: 0, zIndex: 1 } as unknown as ViewStyle });

interface Props {
  storedDocument: WorkingDocument;
}

export function DocumentEditor({ storedDocument }: Props): ReactElement {
  const bodyRef = useRef<RichTextEditorHandle>(null);
  const editor = useEditor(storedDocument, bodyRef);
  const commands = useEditorCommands(editor);
  const { document, errors, session } = editor;
  const { content } = document;
  const recordedFollowUp = useDocumentFollowUps(document.id, document.version > 0).recorded;
  const knownChildren = useKnownChildren(document);
  const isEditable = useDocumentActions(document).includes('edit');
  const [selection, setSelection] = useState<SelectionState>();
  const { scrollViewProps, bodyViewProps, revealCaret } = useCaretScroll();
  const isWide = useLayout() === 'computer';
  const contentStyle = useContentStyle(isWide ? 'full' : 'reading');
  const { colors } = useTheme();

  if (!isEditable) {
    return <ReadOnlyDocument document={document} />;
  }

  const fieldProps = { content, onChange: session.change };
  const taggedChildIds = [...content.childIds, ...content.media.flatMap((item) => item.childIds)];
  const toolbar = <FormatToolbar editorRef={bodyRef} selection={selection} />;
  const buttons = <EditorButtons document={document} commands={commands} isWide={isWide} />;
  const moreButton = <MoreActionsButton commands={commands} />;
  const childrenField = <ChildrenField {...fieldProps} knownChildren={knownChildren} error={errors.childIds} />;
  const detailRows = (
    <RowGroup>
      {!isWide && <OutcomesRow {...fieldProps} />}
      <LinksRow {...fieldProps} storedLinks={document.links} />
      {recordedFollowUp && <FollowsOnFromRow followUp={recordedFollowUp} />}
      <DateRow {...fieldProps} />
      <RoomRow {...fieldProps} />
      <StaffNotesRow {...fieldProps} error={errors.staffNotes} />
      <StaffOnlyRow {...fieldProps} />
    </RowGroup>
  );
  const narrowActions = (
    <>
      <TemplateChip editor={editor} />
      {moreButton}
    </>
  );

  // The main column keeps its position in the tree on every layout, so that rotating a tablet does not reload the body.
  return (
    <Screen
      title="Edit document"
      headerTitle={<SaveStatus editor={editor} showsDocumentStatus={isWide} />}
      actions={
        isWide ? (
          <>
            {buttons}
            {moreButton}
          </>
        ) : (
          narrowActions
        )
      }
      footer={
        isWide ? undefined : (
          <Column gap={4} style={styles.footer}>
            {toolbar}
            {buttons}
          </Column>
        )
      }
      width={isWide ? 'full' : 'reading'}
      background={isWide ? 'background' : 'surface'}
      isScrollable={false}
    >
      <ScrollView
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[contentStyle, styles.page]}
      >
        <Card isPadded={false} style={[styles.mainColumn, isWide ? styles.paper : styles.plain]}>
          <EditorNotices editor={editor} commands={commands} />
          {isWide && (
            <Row>
              <TemplateChip editor={editor} />
            </Row>
          )}
          <TitleField {...fieldProps} error={errors.title} />
          {!isWide && childrenField}
          <MediaSection
            roomId={content.roomId}
            media={content.media}
            uploadedMedia={document.uploadedMedia}
            documentChildren={knownChildren.filter((child) => taggedChildIds.includes(child.id))}
            onChange={(changeMedia) => session.change({ media: changeMedia(session.getDocument().content.media) })}
          />
          <FieldError message={errors.media} />
          {isWide && (
            <View
              style={[styles.toolbar, STICKY_STYLE, { borderColor: colors.border, backgroundColor: colors.surface }]}
            >
              {toolbar}
            </View>
          )}
          <View {...bodyViewProps}>
            <BodyField editor={editor} editorRef={bodyRef} onSelectionChange={setSelection} onCaretMove={revealCaret} />
          </View>
          {!isWide && detailRows}
        </Card>
        {isWide && (
          <Column gap={16} style={styles.sidePanel}>
            <Card>
              <Text variant="heading" role="heading">
                Children
              </Text>
              {childrenField}
            </Card>
            <OutcomesCard {...fieldProps} />
            {detailRows}
          </Column>
        )}
      </ScrollView>
      <EditorSheets editor={editor} commands={commands} knownChildren={knownChildren} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: 'row', alignItems: 'flex-start', gap: 24, paddingTop: 4, paddingBottom: 24 },
  mainColumn: { flex: 1, gap: 12, overflow: 'visible' },
  paper: { minHeight: 640, paddingHorizontal: 44, paddingVertical: 24 },
  plain: { borderWidth: 0, borderRadius: 0 },
  sidePanel: { width: 320 },
  toolbar: { borderBottomWidth: 1, paddingBottom: 4 },
  footer: { marginTop: -8 },
});
