export { AppLockGuard } from './AppLockGuard';
export { AppLockSetting } from './AppLockSetting';
