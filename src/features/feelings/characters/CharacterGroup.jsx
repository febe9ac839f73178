import { StyleSheet, View } from 'react-native';
import { EmotionCharacter } from './EmotionCharacter';

const SIDE_SCALE = 0.72;

/** Three characters side by side. `size` is that of the middle one. */
export function CharacterGroup({ size = 104 }) {
  return (
    <View style={styles.group}>
      <EmotionCharacter emotion="calm" size={size * SIDE_SCALE} />
      <EmotionCharacter emotion="happy" size={size} />
      <EmotionCharacter emotion="tired" size={size * SIDE_SCALE} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
});
