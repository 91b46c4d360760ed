import { printAsync } from 'expo-print';

// iOS rejects with this code when the user closes the print dialog. Android resolves.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printing = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      if (error.code !== CANCELLED_ERROR_CODE) throw error;
    }
  },
};
