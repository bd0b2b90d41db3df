import { DOCUMENT_TYPE_LABELS, DOCUMENT_TYPES } from '@childcare/core/documents/document.ts';
import { applyTemplate } from '@childcare/core/templates/applyTemplate.ts';
import type { Template } from '@childcare/core/templates/template.ts';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../../api/useRouteQuery';
import { SelectChip } from '../../ui/Select';
import type { Editor } from './useEditor';

type TemplateChoice = Pick<Template, 'name' | 'docType' | 'bodySkeleton'> & { id: string | null };

const BLANK_CHOICES = DOCUMENT_TYPES.map((docType): TemplateChoice => ({
  id: null,
  name: DOCUMENT_TYPE_LABELS[docType],
  docType,
  bodySkeleton: [],
}));

export function TemplateChip({ editor }: { editor: Editor }): ReactElement {
  const { templateId, type } = editor.document.content;
  const templates = useRouteQuery('listTemplates', {}).data?.templates ?? [];
  const choices = [
    ...templates.filter((template) => !template.archived || template.id === templateId),
    ...BLANK_CHOICES,
  ];
  const currentChoice =
    templates.find(({ id }) => id === templateId) ?? BLANK_CHOICES.find(({ docType }) => docType === type);

  async function changeTemplate({ id, docType, bodySkeleton }: TemplateChoice): Promise<void> {
    if (await editor.readBody()) {
      const body = applyTemplate(
        editor.session.getDocument().content.body,
        currentChoice?.bodySkeleton ?? [],
        bodySkeleton,
      );
      editor.session.change({ templateId: id, type: docType, body });
    }
  }

  return (
    <SelectChip
      label="Template"
      options={choices.map((choice) => ({
        value: choice.id ?? choice.docType,
        label: choice.name,
        description: choice.bodySkeleton.map(({ heading }) => heading).join(' · ') || 'Blank page',
      }))}
      value={currentChoice?.id ?? type}
      onChange={(value) => choices.filter((choice) => (choice.id ?? choice.docType) === value).forEach(changeTemplate)}
    />
  );
}
