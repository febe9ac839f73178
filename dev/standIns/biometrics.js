import { showSystemDialog } from './showSystemDialog';

const CONFIRM_LABEL = 'Recognize me';

export const biometrics = {
  hasScreenLock: async () => true,

  async authenticateOwner(title) {
    const choice = await showSystemDialog({ title, buttonLabels: [CONFIRM_LABEL, 'Cancel'] });
    return choice === CONFIRM_LABEL;
  },
};
