import { Image } from 'expo-image';
import { memo } from 'react';

export const BrandMark = memo(function BrandMark({ size = 44 }) {
  return (
    <Image
      source={require('../../assets/brand-mark.png')}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    />
  );
});
