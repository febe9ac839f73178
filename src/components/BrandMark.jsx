import { Image } from 'expo-image';

export function BrandMark({ size = 44 }) {
  return (
    <Image
      source={require('../../assets/brand-mark.png')}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    />
  );
}
