import Svg, { Path } from 'react-native-svg';

export function GoogleMark({ size, style }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 20 20" fill="none" strokeWidth="3.8" style={style}>
      <Path d="M15.4 4.1A8 8 0 0 0 2.85 6.4" stroke="#EA4335" />
      <Path d="M2.85 6.4A8 8 0 0 0 2.85 13.6" stroke="#FBBC05" />
      <Path d="M2.85 13.6A8 8 0 0 0 15.1 16.15" stroke="#34A853" />
      <Path d="M15.1 16.15A8 8 0 0 0 17.9 10.1H10.2" stroke="#4285F4" />
    </Svg>
  );
}
