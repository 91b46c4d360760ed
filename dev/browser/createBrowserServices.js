import { createApiClient } from '../../src/services/api/createApiClient';
import { camera as realCamera } from '../../src/services/device/camera';
import { clipboard as realClipboard } from '../../src/services/device/clipboard';
import { createFakeServices } from '../fakes/createFakeServices';
import { browserCipher, browserCrypto } from './browserCrypto';
import { downloadFile, openFileDialog, openPrintDialog } from './browserDialogs';
import { createSimulatedCamera } from './createSimulatedCamera';
import { DateInput } from './DateInput';

// A request to an unknown blob URL fails with a network error without opening a connection.
const UNREACHABLE_URL = 'blob:offline';

function createSwitchableApi(apiUrl, network) {
  const offlineApi = createApiClient(UNREACHABLE_URL);
  return new Proxy(createApiClient(apiUrl), {
    get: (onlineApi, name) => (network.isOnline() ? onlineApi : offlineApi)[name],
  });
}

/** The fakes that Jest uses, each extended with its closest visible effect in a browser. */
export function createBrowserServices({ storage, apiUrl, isCameraReal }) {
  const fakes = createFakeServices(storage);
  const { clipboard, files, network, photoLibrary, printing, sharing } = fakes;

  return {
    ...fakes,
    api: apiUrl ? createSwitchableApi(apiUrl, network) : null,
    camera: isCameraReal ? realCamera : createSimulatedCamera(),
    cipher: browserCipher,
    crypto: browserCrypto,
    datePicker: { Picker: DateInput },
    clipboard: {
      ...clipboard,
      async copyText(text) {
        await clipboard.copyText(text);
        await realClipboard.copyText(text);
      },
    },
    files: {
      ...files,
      async pickFile() {
        files.setNextPickedFile(await openFileDialog());
        return files.pickFile();
      },
    },
    photoLibrary: {
      ...photoLibrary,
      async saveImage(uri) {
        await photoLibrary.saveImage(uri);
        downloadFile(photoLibrary.savedImages.at(-1));
      },
    },
    printing: {
      ...printing,
      async printHtml(html) {
        await printing.printHtml(html);
        await openPrintDialog(html);
      },
    },
    sharing: {
      ...sharing,
      async shareFile(uri, options) {
        await sharing.shareFile(uri, options);
        downloadFile(sharing.sharedFiles.at(-1));
      },
    },
  };
}
