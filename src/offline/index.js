export { useIsForeground, useIsOnline } from './connectivity';
export { useAccountValue, useDeviceValue } from './storedValues';
export {
  useQueuedWrites,
  useRecordsWithQueuedWrites,
  useUnsyncedRecordCount,
  useUploadProgress,
} from './useQueuedWrites';
