export const PICKED_PHOTO = {
  uri: 'file:///photo.jpg',
  type: 'image/jpeg',
  byteCount: 2_000_000,
  width: 4032,
  height: 3024,
};

export function createFakeImagePicker() {
  return {
    choosePhoto: jest.fn(async () => PICKED_PHOTO),
    takePhoto: jest.fn(async () => PICKED_PHOTO),
    requestCameraPermission: jest.fn(async () => true),
  };
}
