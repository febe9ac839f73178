export const balanceRoutes = [];
export const BalanceChip = () => null;
export const BalanceChipSetting = () => null;
