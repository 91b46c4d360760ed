import { shareAsync } from 'expo-sharing';

export const sharing = {
  /**
   * Resolves when the share sheet closes, whether or not the user shared the file.
   *
   * Do not delete the file at that point. Android hands the receiving app a content URI, not a
   * copy, and resolves when that app's activity returns, which can be before it reads the file
   * (a background upload, a queued message). `files.clearTemporaryFiles` removes it at next start.
   */
  shareFile: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
