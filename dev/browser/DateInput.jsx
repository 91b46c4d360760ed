import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const STYLE = {
  minHeight: 52,
  padding: '0 16px',
  border: '1px solid #8885',
  borderRadius: 16,
  background: 'transparent',
  colorScheme: 'light dark',
  font: '17px system-ui',
};

/** Browser stand-in for `datePicker.Picker`. Like the iOS calendar, it confirms each selection. */
export function DateInput({ value, onConfirm }) {
  function confirmValidDate({ target }) {
    const date = parseISO(target.value);
    if (isValid(date) && target.validity.valid) onConfirm(date);
  }

  return (
    <input
      aria-label="Date"
      defaultValue={lightFormat(value, 'yyyy-MM-dd')}
      min="2000-01-01"
      onChange={confirmValidDate}
      style={STYLE}
      type="date"
    />
  );
}
