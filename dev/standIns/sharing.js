import { setStringAsync } from 'expo-clipboard';
import { files } from './files';
import { createElement, showSystemDialog } from './showSystemDialog';

const DIALOG_TITLE = 'Share sheet';

export const sharing = {
  copyText: (text) => setStringAsync(text),

  shareText: (message) => showSystemDialog({ title: DIALOG_TITLE, content: [message] }),

  async shareFile({ name, type, content }) {
    const url = await files.writeCacheFile({ name, type, content });
    const link = createElement('a', { href: url, download: name }, [`Save ${name}`]);
    const images = type.startsWith('image/')
      ? [createElement('img', { src: url, alt: name, style: 'width:100%' })]
      : [];
    await showSystemDialog({ title: DIALOG_TITLE, content: [...images, link] });
    return true;
  },
};
