import { ConnectScreen } from './ConnectScreen';

export const connectRoutes = [
  { name: 'Connect', component: ConnectScreen, presentation: 'tab', path: 'connect/:tab?' },
];
