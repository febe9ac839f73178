import { EditEntryScreen } from './screens/EditEntryScreen';
import { LogEntryScreen } from './screens/LogEntryScreen';
import { LogRepeatScreen } from './screens/LogRepeatScreen';
import { RecordScreen } from './screens/RecordScreen';
import { ReviewRecordingScreen } from './screens/ReviewRecordingScreen';

export { PendingRecordings } from './components/PendingRecordings';
export { QuickLog } from './components/QuickLog';
export { usePendingRecordings } from './recordings';

export const loggingRoutes = [
  { name: 'Record', component: RecordScreen, presentation: 'form' },
  { name: 'ReviewRecording', component: ReviewRecordingScreen, presentation: 'form' },
  { name: 'LogEntry', component: LogEntryScreen, presentation: 'form', path: 'log' },
  { name: 'LogRepeat', component: LogRepeatScreen, presentation: 'form' },
  { name: 'EditEntry', component: EditEntryScreen, presentation: 'form' },
];
