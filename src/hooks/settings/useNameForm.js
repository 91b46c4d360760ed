import { useFormik } from 'formik';
import { useExclusiveAction } from '../useExclusiveAction';

/** A form with one field, `name`. `onSubmit(trimmedName, form)` runs once `schema` accepts it. */
export function useNameForm({ initialName = '', schema, onSubmit }) {
  const form = useFormik({
    initialValues: { name: initialName },
    validationSchema: schema,
    onSubmit: async ({ name }, helpers) => onSubmit(name.trim(), helpers),
  });
  const [submitName] = useExclusiveAction(() => form.submitForm());
  return { form, submitName };
}
