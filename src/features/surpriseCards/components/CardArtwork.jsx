import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { radii } from '../../../theme';
import { CARD_DESIGNS } from '../artwork/designs';
import { CANVAS } from '../artwork/shapes';

/** The picture of `design`. It is cropped when `style` gives it another aspect ratio. */
export function CardArtwork({ design, style }) {
  const { Artwork } = CARD_DESIGNS[design];
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
        preserveAspectRatio="xMidYMid slice"
        style={styles.picture}
      >
        <Artwork />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: CANVAS.width / CANVAS.height,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
  picture: { position: 'absolute' },
});
