import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useTranslation } from '@/i18n';
import { TextField } from '@/ui';
import { FormSheet } from '../FormSheet';
import { errorsOf, type Form, type FormField } from './book-form';

const INPUTS: Partial<Record<FormField, TextInputProps>> = {
  paperPages: { inputMode: 'numeric' },
  seriesNumber: { inputMode: 'decimal' },
  subjects: { multiline: true },
  description: { multiline: true },
};

interface BookFormSheetProps {
  title: string;
  fields: FormField[];
  initial: Form;
  needsPages: boolean;
  /** Gets only a form without errors, and what it began as. */
  onSave(form: Form, initial: Form): void;
  onClose(): void;
}

export function BookFormSheet({
  title,
  fields,
  needsPages,
  onSave,
  onClose,
  ...props
}: BookFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [initial] = useState(props.initial);
  const [form, setForm] = useState(initial);
  const [tried, setTried] = useState(false);
  const errors = errorsOf(form, { needsPages });

  function submit(): void {
    setTried(true);
    if (!fields.some((field) => errors[field])) onSave(form, initial);
  }

  return (
    <FormSheet
      title={title}
      changed={fields.some((field) => form[field] !== initial[field])}
      onSave={submit}
      onClose={onClose}
    >
      {fields.map((field) => (
        <TextField
          key={field}
          {...INPUTS[field]}
          label={t(`library.fields.${field}`)}
          autoFocus={field === 'title' && initial.title === ''}
          value={form[field]}
          onChangeText={(text) => setForm((latest) => ({ ...latest, [field]: text }))}
          onSubmitEditing={INPUTS[field]?.multiline ? undefined : submit}
          error={tried || form[field] !== initial[field] ? errors[field] : null}
        />
      ))}
    </FormSheet>
  );
}
