import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { getLabelFileName } from '../../domain/qrLabels';
import { selectItemLabel } from '../../redux/selectors/settingsSelectors';
import { showToast } from '../../services/toast';
import { useExclusiveAction } from '../useExclusiveAction';
import { useServices } from '../useServices';
import { usePrintLabels } from './usePrintLabels';

function showExportFailure(title) {
  const message = 'This device may be out of storage. Free some space and try again.';
  showToast({ tone: 'error', title, message });
}

/** The label comes from the stored item, so a value that is not saved can never be printed. */
export function useQrLabel(itemId) {
  const { deviceSettings, files, photoLibrary, sharing } = useServices();
  const label = useSelector((state) => selectItemLabel(state, itemId));
  const imageRef = useRef(null);
  const [isPhotoAccessDenied, setIsPhotoAccessDenied] = useState(false);
  const [printLabels, isPrinting] = usePrintLabels();

  async function writeImageFile() {
    const bytes = await imageRef.current.exportPng();
    const file = await files.createTemporaryFile(getLabelFileName(label));
    await file.append(bytes);
    return file;
  }

  const [saveImage, isSaving] = useExclusiveAction(async () => {
    try {
      const { granted } = await photoLibrary.requestPermission();
      setIsPhotoAccessDenied(!granted);
      if (!granted) return;
      await photoLibrary.saveImage((await writeImageFile()).uri);
      showToast({ tone: 'success', title: 'Saved to your photos' });
    } catch {
      showExportFailure('Could not save the image');
    }
  });

  const [shareImage, isSharing] = useExclusiveAction(async () => {
    try {
      const { uri } = await writeImageFile();
      await sharing.shareFile(uri, { mimeType: 'image/png', title: 'Share QR label' });
    } catch {
      showExportFailure('Could not share the image');
    }
  });

  return {
    label,
    imageRef,
    isPhotoAccessDenied,
    isSaving,
    isSharing,
    isPrinting,
    saveImage,
    shareImage,
    printLabel: () => printLabels([label]),
    openDeviceSettings: () => deviceSettings.open(),
  };
}
