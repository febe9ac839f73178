import { SettingsScreen } from './screens/SettingsScreen';
import { TimezoneScreen } from './screens/TimezoneScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen, presentation: 'detail', path: 'settings' },
  { name: 'Timezone', component: TimezoneScreen, presentation: 'detail' },
];
