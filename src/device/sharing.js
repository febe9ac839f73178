import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { files } from './files';

export const sharing = {
  copyText: (text) => setStringAsync(text),

  shareText: (message) => Share.share({ message }),

  /** Takes the parameters of `writeCacheFile`. Only iOS reports a cancellation, as false. */
  async shareFile({ name, type, content }) {
    const uri = await files.writeCacheFile({ name, type, content });
    if (Platform.OS === 'ios')
      return (await Share.share({ url: uri })).action === Share.sharedAction;
    // On Android, React Native's Share drops `url`.
    await shareAsync(uri, { mimeType: type });
    return true;
  },
};
