import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useApiClient } from '../api/ApiClientContext';
import { useAppTheme } from '../theme';

/** An image from the authenticated API route at `path`. It stays cached for offline use. */
export function ServerImage({ path, label, style, ...props }) {
  const { colors } = useAppTheme();
  const { buildMediaSource } = useApiClient();
  const source = useMemo(() => buildMediaSource(path), [buildMediaSource, path]);
  return (
    <Image
      source={source}
      recyclingKey={path}
      accessibilityLabel={label}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
      {...props}
    />
  );
}
