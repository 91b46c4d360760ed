import { memo } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { FIXED_COLORS } from '../../constants/colors';
import {
  createQrModules,
  ERROR_CORRECTION_LEVEL,
  QUIET_ZONE_MODULES,
} from '../../services/labels/qrSymbol';

/** A QR code, black on white in either theme. `size` includes the quiet zone. */
export const QrCode = memo(function QrCode({ value, size }) {
  // The library measures `quietZone` on a scale where the code without it is `size` wide.
  const moduleSize = size / createQrModules(value).size;
  return (
    <QRCode
      value={value}
      size={size}
      ecl={ERROR_CORRECTION_LEVEL}
      quietZone={QUIET_ZONE_MODULES * moduleSize}
      color={FIXED_COLORS.black}
      backgroundColor={FIXED_COLORS.white}
    />
  );
});
