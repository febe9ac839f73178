import { ArchiveScreen } from './screens/ArchiveScreen';
import { ArchiveSectionScreen } from './screens/ArchiveSectionScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ExportDataScreen } from './screens/ExportDataScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { UnpairScreen } from './screens/UnpairScreen';

export { PrivacySettings } from './components/PrivacySettings';

export const privacyRoutes = [
  { name: 'Privacy', component: PrivacyScreen, presentation: 'detail', path: 'privacy' },
  { name: 'ExportData', component: ExportDataScreen, presentation: 'detail' },
  { name: 'Archive', component: ArchiveScreen, presentation: 'detail' },
  { name: 'ArchiveSection', component: ArchiveSectionScreen, presentation: 'detail' },
  { name: 'Unpair', component: UnpairScreen, presentation: 'detail' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, presentation: 'detail' },
];
