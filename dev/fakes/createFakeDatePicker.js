import { useEffect } from 'react';

/** Fake date picker that renders nothing. In Jest, call `pickDate` and `cancel` inside `act`. */
export function createFakeDatePicker() {
  let pickerProps = null;

  function Picker(props) {
    useEffect(() => {
      pickerProps = props;
      return () => {
        pickerProps = null;
      };
    });
    return null;
  }

  function getPickerProps() {
    if (!pickerProps) throw new Error('No date Picker is mounted');
    return pickerProps;
  }

  return {
    Picker,
    pickDate: (date) => getPickerProps().onConfirm(date),
    cancel: () => getPickerProps().onCancel(),
    getValue: () => getPickerProps().value,
    isMounted: () => pickerProps !== null,
  };
}
