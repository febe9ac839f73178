import { StyleSheet, View } from 'react-native';
import { CardArtwork } from './CardArtwork';
import { Envelope } from './Envelope';

/** Three cards fanned out behind a sealed envelope. */
export function CardsIllustration() {
  return (
    <View aria-hidden style={styles.illustration}>
      <CardArtwork design="garden" style={[styles.card, styles.leftCard]} />
      <CardArtwork design="starlight" style={[styles.card, styles.rightCard]} />
      <CardArtwork design="hearts" style={[styles.card, styles.centerCard]} />
      <Envelope design="sunset" width={126} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: 264,
    height: 150,
    paddingBottom: 8,
  },
  card: { position: 'absolute', width: 110 },
  leftCard: { top: 32, left: 12, transform: [{ rotate: '-16deg' }] },
  rightCard: { top: 32, right: 12, transform: [{ rotate: '16deg' }] },
  centerCard: { top: 0, left: 77 },
});
