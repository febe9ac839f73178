export { useIsForeground, useIsOnline } from './connectivity';
export { useAccountValue, useDeviceValue, useSetAccountValue } from './storedValues';
export {
  useQueuedWrites,
  useRecordsWithQueuedWrites,
  useUnsyncedRecordCount,
  useUploadProgress,
} from './useQueuedWrites';
