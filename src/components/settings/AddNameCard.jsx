import { useNameForm } from '../../hooks/settings/useNameForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showToast } from '../../services/toast';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DiscardSheet } from '../common/DiscardSheet';
import { getFieldProps } from '../common/getFieldProps';
import { TextField } from '../common/TextField';

/** Adds one name after another: the field empties and keeps the keyboard after `onAdd(name)`. */
export function AddNameCard({ submitLabel, schema, onAdd, ...fieldProps }) {
  const { form, submitName } = useNameForm({
    schema,
    async onSubmit(name, { resetForm }) {
      resetForm();
      await onAdd(name);
      showToast({ tone: 'success', title: `Added “${name}”` });
    },
  });
  const guard = useDiscardGuard(form.values.name.trim() !== '');
  return (
    <Card>
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
        {...fieldProps}
        {...getFieldProps(form, 'name')}
      />
      <Button label={submitLabel} icon="add" onPress={submitName} />
      <DiscardSheet guard={guard} />
    </Card>
  );
}
