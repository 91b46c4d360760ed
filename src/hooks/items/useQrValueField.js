import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { formatGeneratedCode, GENERATED_CODE_BYTE_COUNT } from '../../domain/itemEditing';
import { findItemsByCode } from '../../domain/qrMatching';
import { selectItems } from '../../redux/selectors/recordSelectors';
import { useServices } from '../useServices';

/** The QR string of the item editor's `form`. `item` is the stored item, if there is one. */
export function useQrValueField(form, item) {
  const navigation = useNavigation();
  const route = useRoute();
  const { crypto } = useServices();
  const items = useSelector(selectItems);
  const { setFieldValue, setFieldTouched } = form;
  const { qrValue } = form.values;
  const { scannedCode } = route.params;

  useEffect(() => {
    if (!scannedCode) return;
    setFieldTouched('qrValue', true, false);
    setFieldValue('qrValue', scannedCode.text.trim());
  }, [scannedCode, setFieldTouched, setFieldValue]);

  function generateValue() {
    let code;
    do {
      code = formatGeneratedCode(crypto.getRandomBytes(GENERATED_CODE_BYTE_COUNT));
    } while (findItemsByCode(items, code).length > 0);
    setFieldValue('qrValue', code);
  }

  function readFromLabel() {
    Keyboard.dismiss();
    navigation.navigate('ReadCode', {
      returnRouteName: route.name,
      hint: 'Point the camera at the label to use for this item.',
    });
  }

  return {
    itemsWithSameValue: findItemsByCode(items, qrValue).filter(({ id }) => id !== item?.id),
    generateValue,
    readFromLabel,
  };
}
