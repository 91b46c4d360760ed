import { formatClosedDate } from '../../domain/closedDayEditing';
import { parseLocalDate } from '../../domain/dates';
import { MAX_LENGTH } from '../../domain/limits';
import { useClosedDateForm } from '../../hooks/settings/useClosedDateForm';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { FormGroup } from '../common/FormGroup';
import { FormSheet } from '../common/FormSheet';
import { getFieldProps } from '../common/getFieldProps';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { TextField } from '../common/TextField';

/** Adds a closed date. Mount it only while `sheet` is not closed, so that each use starts empty. */
export function ClosedDateSheet({ sheet }) {
  const { Picker } = useServices().datePicker;
  const { form, isPicking, togglePicker, closePicker, pickDate, submitDate } = useClosedDateForm(
    sheet.close,
  );
  const dateText = formatClosedDate(form.values.date);
  return (
    <FormSheet
      sheet={sheet}
      hasUnsavedEdits={form.values.label.trim() !== ''}
      title="Add a closed date"
    >
      <FormGroup label="Date" error={form.touched.date ? form.errors.date : undefined}>
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            title={dateText}
            aria-label={`Change date, ${dateText}`}
            trailing={<Icon name={isPicking ? 'chevron-up' : 'chevron-down'} tone="tertiary" />}
            onPress={togglePicker}
          />
        </RowGroup>
        {isPicking && (
          <Picker
            value={parseLocalDate(form.values.date)}
            onConfirm={pickDate}
            onCancel={closePicker}
          />
        )}
      </FormGroup>
      <TextField
        label="Label (optional)"
        placeholder="Such as Bank holiday"
        lengthLimit={MAX_LENGTH.closedDateLabel}
        returnKeyType="done"
        onSubmitEditing={submitDate}
        {...getFieldProps(form, 'label')}
      />
      <Button label="Save date" onPress={submitDate} />
    </FormSheet>
  );
}
