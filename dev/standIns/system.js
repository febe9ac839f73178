import { showSystemDialog } from './showSystemDialog';

export const system = {
  openSettings: () =>
    showSystemDialog({
      title: 'System settings',
      content: ['A phone opens its settings here. In a browser, use the site permissions.'],
    }),

  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },

  // A browser has no back key or list of recent apps, and records while the display sleeps.
  hideRecentsPreview: () => () => {},
  keepScreenAwake: () => () => {},
  interceptBackKey: () => () => {},
};
