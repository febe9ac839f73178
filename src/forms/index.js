export { useDebouncedText } from './useDebouncedText';
export { useSchemaForm } from './useSchemaForm';
export { trimValues, validateValues } from './validateValues';
