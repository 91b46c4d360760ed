import { createFakePermission } from './createFakePermission';

/**
 * `savedImages` lists `{ name, bytes }`, read from `files` at save time. Has the permission
 * controls of `createFakePermission`.
 */
export function createFakePhotoLibrary(files) {
  const permission = createFakePermission();
  const savedImages = [];

  return {
    ...permission,
    savedImages,
    async saveImage(uri) {
      const { granted } = await permission.getPermission();
      if (!granted) throw new Error(`Cannot save ${uri} without photo library permission`);
      savedImages.push(files.readFile(uri));
    },
  };
}
