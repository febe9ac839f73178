import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { files } from './files';

export const sharing = {
  copyText: (text) => setStringAsync(text),

  shareText: (message) => Share.share({ message }),

  /** Opens the share sheet with the ArrayBuffer `content` as a file. */
  async shareFile({ name, type, content }) {
    const uri = await files.writeCacheFile({ name, type, content });
    // On Android, React Native's Share drops `url`.
    if (Platform.OS === 'android') await shareAsync(uri, { mimeType: type });
    else await Share.share({ url: uri });
  },
};
