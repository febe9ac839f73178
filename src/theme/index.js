export { illustrationColors } from './colors';
export * from './tokens';
export { useAppTheme } from './useAppTheme';
