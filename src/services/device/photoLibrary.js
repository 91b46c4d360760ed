import { Asset, requestPermissionsAsync } from 'expo-media-library';

const IS_WRITE_ONLY = true;

export const photoLibrary = {
  requestPermission: () => requestPermissionsAsync(IS_WRITE_ONLY),

  /** Copies the image at `uri`, which needs a file extension, into the photo library. */
  async saveImage(uri) {
    await Asset.create(uri);
  },
};
