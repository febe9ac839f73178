import { Circle, Path } from 'react-native-svg';
import { SpotIllustration } from '../../../components';
import { illustrationColors as fills } from '../../../theme';

export function GlobeIllustration() {
  return (
    <SpotIllustration tone="rhythm">
      <Circle cx="100" cy="78" r="44" fill={fills.sky} />
      <Path
        d="M72 54c12-10 26-4 22 8s-12 8-10 20-14 12-18-2 0-20 6-26ZM108 84c10-8 28-4 24 10s-16 20-20 12-10-16-4-22Z"
        fill={fills.teal}
      />
      <Path d="M122 66c-22-24-10-38 0-38s22 14 0 38Z" fill={fills.coral} />
      <Circle cx="122" cy="42" r="5" fill={fills.cream} />
    </SpotIllustration>
  );
}
