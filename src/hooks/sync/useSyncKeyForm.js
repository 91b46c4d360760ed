import { useNavigation, useRoute } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { object } from 'yup';
import { formatSyncKey, normalizeSyncKey, syncKeySchema } from '../../domain/syncKey';
import { describeSyncError } from '../../domain/syncMessages';
import { useExclusiveAction } from '../useExclusiveAction';

const formSchema = object({ keyText: syncKeySchema });

const NOT_A_KEY_MESSAGE = 'That code is not a sync key. Scan the one in Settings → Sync.';

/** Collects a typed or scanned key and awaits `onSubmit(syncKey)`, whose error it shows. */
export function useSyncKeyForm(onSubmit) {
  const navigation = useNavigation();
  const route = useRoute();
  const { scannedCode } = route.params;

  const form = useFormik({
    initialValues: { keyText: '' },
    validationSchema: formSchema,
    onSubmit: ({ keyText }) => submitKey(normalizeSyncKey(keyText)),
  });

  const [submitKey, isSubmitting] = useExclusiveAction(async (syncKey) => {
    Keyboard.dismiss();
    form.setStatus(undefined);
    try {
      await onSubmit(syncKey);
    } catch (error) {
      form.setStatus(describeSyncError(error));
    }
  });

  const submitScannedText = useEffectEvent((text) => {
    if (!syncKeySchema.isValidSync(text)) {
      form.setStatus(NOT_A_KEY_MESSAGE);
      return;
    }
    const syncKey = normalizeSyncKey(text);
    form.setFieldValue('keyText', formatSyncKey(syncKey));
    submitKey(syncKey);
  });

  useEffect(() => {
    if (scannedCode) submitScannedText(scannedCode.text);
  }, [scannedCode]);

  return {
    keyText: form.values.keyText,
    error: form.status ?? (form.submitCount > 0 ? form.errors.keyText : undefined),
    isSubmitting,
    submitForm: () => form.submitForm(),

    changeKeyText(text) {
      form.setStatus(undefined);
      form.setFieldValue('keyText', text);
    },

    scanKey: () =>
      navigation.navigate('ReadCode', {
        returnRouteName: route.name,
        hint: 'Point at the sync key',
      }),
  };
}
