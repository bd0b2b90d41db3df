import { exemptPhraseField } from '@childcare/core/documents/documentContent.ts';
import type { NameReplacement } from '@childcare/core/privacy/redactText.ts';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { useSchemaForm } from '../../api/useSchemaForm';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Sheet } from '../../ui/Sheet';

interface Props {
  source: NameReplacement['source'];
  onExempt(phrase: string): void;
  onClose(): void;
}

/** The name and up to three following words of its clause. */
function suggestPhrase({ text, start, end }: Props['source']): string {
  return text.slice(start, end) + (text.slice(end).match(/^[^\s.,;:!?”]*( +[^\s.,;:!?”]+){0,3}/)?.[0] ?? '');
}

export function ExemptPhraseSheet({ source, onExempt, onClose }: Props): ReactElement {
  const name = source.text.slice(source.start, source.end);
  const phraseField = exemptPhraseField.test(
    'inText',
    `Copy the words from your text, including “${name}”`,
    (phrase) => phrase.includes(name) && source.text.includes(phrase),
  );
  const form = useSchemaForm({
    schema: object({ phrase: phraseField }),
    defaultValues: { phrase: suggestPhrase(source) },
    async onSubmit({ phrase }) {
      onExempt(phrase);
      onClose();
    },
  });
  return (
    <Sheet
      title={`Keep “${name}” as written?`}
      onClose={onClose}
      footer={<Button label="Keep as written" onPress={form.submit} />}
    >
      <FormTextField
        control={form.control}
        name="phrase"
        label="Phrase to keep"
        hint="Every family will read this phrase unchanged, such as the title of a book."
      />
    </Sheet>
  );
}
