/** Binds a `TextField` to the field `name` of a Formik `form`. Errors show after a submit. */
export function getFieldProps(form, name) {
  return {
    value: form.values[name],
    error: form.touched[name] ? form.errors[name] : undefined,
    onChangeText: (text) => form.setFieldValue(name, text),
  };
}
