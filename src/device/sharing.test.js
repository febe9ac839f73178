import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./files', () => ({ files: { writeCacheFile: async () => 'file:///cache/story.jpg' } }));

test('a file is shared through the API that supports files on the platform', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await sharing.shareFile({ name: 'story.jpg', type: 'image/jpeg', content: new ArrayBuffer(1) });

  expect({ share: share.mock.calls, shareAsync: shareAsync.mock.calls }).toEqual(
    Platform.select({
      ios: { share: [[{ url: 'file:///cache/story.jpg' }]], shareAsync: [] },
      android: { share: [], shareAsync: [['file:///cache/story.jpg', { mimeType: 'image/jpeg' }]] },
    }),
  );
});
