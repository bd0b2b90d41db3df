import { DOCUMENT_TYPE_LABELS, DOCUMENT_TYPES } from '@childcare/core/documents/document.ts';
import { applyTemplate } from '@childcare/core/templates/applyTemplate.ts';
import type { Template } from '@childcare/core/templates/template.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Chip } from '../../ui/Chip';
import type { Option } from '../../ui/Choice';
import { OptionSheet } from '../../ui/Select';
import type { Editor } from './useEditor';

// The back button, the save status and the menu share a phone's header with this chip.
const OTHER_HEADER_WIDTH = 236;

// An option's value is a template's id, or a document type for a blank page.
const BLANK_OPTIONS = DOCUMENT_TYPES.map((type) => ({
  value: type,
  label: `Blank ${DOCUMENT_TYPE_LABELS[type].toLowerCase()}`,
}));

function mapOption({ id, name, bodySkeleton }: Template): Option<string> {
  return { value: id, label: name, description: bodySkeleton.map(({ heading }) => heading).join(' · ') };
}

export function TemplateChip({ editor: { document, session, readBody } }: { editor: Editor }): ReactElement {
  const { templateId, type } = document.content;
  const maxWidth = Math.min(useWindowDimensions().width - OTHER_HEADER_WIDTH, 320);
  const [isOpen, setIsOpen] = useState(false);
  const templates = useRouteQuery('listTemplates', {}).data?.templates ?? [];
  const currentTemplate = templates.find(({ id }) => id === templateId);
  const label = currentTemplate?.name ?? DOCUMENT_TYPE_LABELS[type];

  async function changeTemplate(value: string): Promise<void> {
    if (!(await readBody())) {
      return;
    }
    const template = templates.find(({ id }) => id === value);
    session.change({
      templateId: template?.id ?? null,
      type: template?.docType ?? DOCUMENT_TYPES.find((blankType) => blankType === value) ?? type,
      body: applyTemplate(
        session.getDocument().content.body,
        currentTemplate?.bodySkeleton ?? [],
        template?.bodySkeleton ?? [],
      ),
    });
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={`Template: ${label}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
        style={{ flexShrink: 1, maxWidth }}
      />
      {isOpen && (
        <OptionSheet
          label="Template"
          options={[...templates.filter((template) => !template.archived).map(mapOption), ...BLANK_OPTIONS]}
          value={templateId ?? type}
          onChange={(value) => void changeTemplate(value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
