import * as ImagePicker from 'expo-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ status: 'undetermined', granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const ASSET = { uri: 'file:///cache/photo.heic', width: 4032, height: 3024 };

test('a library photo has its MIME type and size', async () => {
  const assets = [{ ...ASSET, mimeType: 'image/heic', fileSize: 2000 }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect(await imagePicker.choosePhoto()).toEqual({
    ...ASSET,
    type: 'image/heic',
    byteCount: 2000,
  });
});

test('a photo without a MIME type is uploaded as JPEG', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await imagePicker.takePhoto()).toMatchObject({ type: 'image/jpeg' });
});

test('a canceled picker resolves to null', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.choosePhoto()).toBeNull();
});

test('a denied camera permission resolves to false', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

  expect(await imagePicker.requestCameraPermission()).toBe(false);
});
