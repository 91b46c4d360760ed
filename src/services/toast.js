import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/**
 * Shows a toast and announces it to screen readers.
 * `tone` is 'success', 'error', 'warning' or 'accent'. A persistent toast stays until `hideToast`.
 */
export function showToast({ tone, title, message, isPersistent = false }) {
  Toast.show({
    type: 'notice',
    text1: title,
    text2: message,
    props: { tone },
    autoHide: !isPersistent,
  });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

export function hideToast() {
  Toast.hide();
}

/** Reports a write to SQLite or secure storage that failed. */
export function showWriteFailureToast() {
  showToast({
    tone: 'error',
    title: 'Could not save',
    message: 'This device may be out of storage. Free some space and try again.',
  });
}
