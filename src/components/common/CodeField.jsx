import { Platform } from 'react-native';
import { TextField } from './TextField';

// React Native has no prop for iOS smart quotes and dashes; only the keyboard type turns them off.
// Some Android keyboards ignore `autoCorrect={false}` but not 'visible-password'.
const KEYBOARD_TYPES = Platform.select({
  ios: { ascii: 'ascii-capable', anyScript: 'email-address' },
  default: { ascii: 'visible-password', anyScript: 'default' },
});

/**
 * A `TextField` for text that must arrive exactly as typed. The ASCII keyboards cannot type other
 * scripts, so set `isAsciiOnly` only when the text is known to be ASCII.
 */
export function CodeField({ isAsciiOnly = false, ...fieldProps }) {
  return (
    <TextField
      textVariant="code"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      keyboardType={isAsciiOnly ? KEYBOARD_TYPES.ascii : KEYBOARD_TYPES.anyScript}
      {...fieldProps}
    />
  );
}
