export const AppLockGuard = ({ children }) => children;
export const AppLockSetting = () => null;
