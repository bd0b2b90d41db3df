import type { Answer } from '@childcare/core/forms/answers.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../../app/contexts';
import { Sheet } from '../../../ui/Sheet';
import { FormHeading } from '../FormParts';
import { QuestionList } from '../QuestionList';
import type { FormDraft } from './formDraft';

export function PreviewSheet({ draft, onClose }: { draft: FormDraft; onClose(): void }): ReactElement {
  const { name } = useProfile();
  const [answers, setAnswers] = useState<Answer[]>([]);
  const fields = draft.fields.map((field, index) => ({
    ...field,
    label: field.label.trim() || `Question ${index + 1}`,
    choices: [...new Set(field.choices.map((choice) => choice.trim()).filter(Boolean))],
  }));
  return (
    <Sheet title="Preview" subtitle="What families will see. Nothing here is saved." isTall onClose={onClose}>
      <FormHeading
        title={draft.title.trim() || 'Untitled form'}
        personName={name}
        details={[formatCount(fields.length, 'question')]}
      />
      <QuestionList fields={fields} answers={answers} onChange={setAnswers} />
    </Sheet>
  );
}
