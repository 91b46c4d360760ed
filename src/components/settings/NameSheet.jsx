import { useNameForm } from '../../hooks/settings/useNameForm';
import { Button } from '../common/Button';
import { FormSheet } from '../common/FormSheet';
import { getFieldProps } from '../common/getFieldProps';
import { TextField } from '../common/TextField';

/**
 * A sheet that asks for one name, awaits `onSubmit(name)` and closes. `children` holds further
 * buttons. The form lives outside `Sheet`, so the text survives while the PIN gate hides it.
 */
export function NameSheet(props) {
  return props.sheet.phase === 'closed' ? null : <OpenNameSheet {...props} />;
}

function OpenNameSheet({
  sheet,
  title,
  message,
  fieldLabel,
  lengthLimit,
  submitLabel,
  initialName,
  schema,
  onSubmit,
  children,
}) {
  const { form, submitName } = useNameForm({
    initialName,
    schema,
    async onSubmit(name) {
      if (name !== initialName) await onSubmit(name);
      await sheet.close();
    },
  });
  return (
    <FormSheet sheet={sheet} hasUnsavedEdits={form.dirty} title={title} message={message}>
      <TextField
        label={fieldLabel}
        lengthLimit={lengthLimit}
        autoFocus={!initialName}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
        {...getFieldProps(form, 'name')}
      />
      <Button label={submitLabel} onPress={submitName} />
      {children}
    </FormSheet>
  );
}
