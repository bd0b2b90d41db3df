import { FORM_FIELD_TYPES, MAX_CHOICE_COUNT, type FormFieldType } from '@childcare/core/forms/form.ts';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { Choice } from '../../../ui/Choice';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { FieldError } from '../../../ui/Field';
import { FormField } from '../../../ui/FormField';
import { FormTextField } from '../../../ui/FormTextField';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import type { FormDraft } from './formDraft';

const TYPE_LABELS: Record<FormFieldType, string> = { text: 'Text', choice: 'Choice', yes_no: 'Yes or no' };

interface ChoicesProps {
  questionName: string;
  value: string[];
  onChange(choices: string[]): void;
  error: string | undefined;
}

function ChoicesEditor({ questionName, value: choices, onChange, error }: ChoicesProps): ReactElement {
  return (
    <Column gap={8}>
      {choices.map((choice, index) => (
        <Row key={index} gap={0}>
          <Column fills>
            <TextField
              label={`${questionName}, choice ${index + 1}`}
              isLabelHidden
              placeholder={`Choice ${index + 1}`}
              value={choice}
              onChangeText={(text) =>
                onChange(choices.map((other, otherIndex) => (otherIndex === index ? text : other)))
              }
            />
          </Column>
          <IconButton
            icon={X}
            label={`${questionName}, remove choice ${index + 1}`}
            onPress={() => onChange(choices.filter((_, otherIndex) => otherIndex !== index))}
          />
        </Row>
      ))}
      <FieldError message={error} />
      {choices.length < MAX_CHOICE_COUNT ? (
        <Button label="Add a choice" icon={Plus} variant="text" isCompact onPress={() => onChange([...choices, ''])} />
      ) : (
        <Text color="textSecondary">A question can have {MAX_CHOICE_COUNT} choices at most.</Text>
      )}
    </Column>
  );
}

interface Props {
  control: Control<FormDraft>;
  index: number;
  questionCount: number;
  onMove(targetIndex: number): void;
  onRemove(): void;
}

export function QuestionEditor({ control, index, questionCount, onMove, onRemove }: Props): ReactElement {
  const [type, label] = useWatch({ control, name: [`fields.${index}.type`, `fields.${index}.label`] });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const name = `Question ${index + 1}`;
  return (
    <Card style={{ paddingTop: 6, paddingBottom: 6 }}>
      <Row gap={0} style={{ marginRight: -10 }}>
        <Text variant="label" color="textSecondary" style={{ flex: 1 }}>
          {name}
        </Text>
        <IconButton
          icon={ArrowUp}
          label={`${name}, move up`}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={`${name}, move down`}
          disabled={index === questionCount - 1}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={Trash}
          label={`${name}, remove`}
          disabled={questionCount === 1}
          onPress={label ? () => setIsConfirmingRemoval(true) : onRemove}
        />
      </Row>
      <FormTextField
        control={control}
        name={`fields.${index}.label`}
        label={name}
        isLabelHidden
        placeholder="What would you like to ask?"
      />
      <FormField control={control} name={`fields.${index}.type`}>
        {({ value, onChange }) => (
          <ChipGroup>
            {FORM_FIELD_TYPES.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={TYPE_LABELS[option]}
                aria-label={`${name}, ${TYPE_LABELS[option]}`}
                isSelected={option === value}
                onPress={() => onChange(option)}
              />
            ))}
          </ChipGroup>
        )}
      </FormField>
      {type === 'choice' && (
        <FormField control={control} name={`fields.${index}.choices`}>
          {(props) => <ChoicesEditor questionName={name} {...props} />}
        </FormField>
      )}
      <FormField control={control} name={`fields.${index}.isRequired`}>
        {({ value, onChange }) => (
          <Choice role="checkbox" label="Required" isChecked={value} onPress={() => onChange(!value)} />
        )}
      </FormField>
      {isConfirmingRemoval && (
        <ConfirmSheet
          title="Remove this question?"
          message={label}
          confirmLabel="Remove"
          isDestructive
          onConfirm={onRemove}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Card>
  );
}
