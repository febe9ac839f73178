import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { CHARACTERS } from './artwork';

/** Decorative: the text beside it names the emotion. */
export const EmotionCharacter = memo(function EmotionCharacter({ emotion, size }) {
  const gradientId = useId();
  const { highlight, color, bodyPath, features } = CHARACTERS[emotion];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor={highlight} />
            <Stop offset="0.85" stopColor={color} />
          </LinearGradient>
        </Defs>
        <Path d={bodyPath} fill={`url(#${gradientId})`} />
        {features}
      </Svg>
    </View>
  );
});
