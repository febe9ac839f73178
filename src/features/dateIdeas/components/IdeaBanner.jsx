import Bike from 'lucide-react-native/icons/bike';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Dices from 'lucide-react-native/icons/dices';
import Drama from 'lucide-react-native/icons/drama';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Luggage from 'lucide-react-native/icons/luggage';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import Sofa from 'lucide-react-native/icons/sofa';
import Soup from 'lucide-react-native/icons/soup';
import Trees from 'lucide-react-native/icons/trees';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { illustrationColors as fills, radii, spacing } from '../../../theme';

const ARTWORK_BY_CATEGORY = {
  food: { icon: Soup, sky: fills.apricot, hills: fills.coral },
  drinks: { icon: Coffee, sky: fills.yellow, hills: fills.peach },
  outdoors: { icon: Trees, sky: fills.lime, hills: fills.teal },
  active: { icon: Bike, sky: fills.mint, hills: fills.teal },
  culture: { icon: Drama, sky: fills.pink, hills: fills.orchid },
  music: { icon: Music, sky: fills.orchid, hills: fills.indigo },
  film: { icon: Clapperboard, sky: fills.violet, hills: fills.night },
  games: { icon: Dices, sky: fills.sky, hills: fills.violet },
  making: { icon: Palette, sky: fills.pink, hills: fills.coral },
  cozy: { icon: Sofa, sky: fills.lavender, hills: fills.violet },
  learning: { icon: Lightbulb, sky: fills.apricot, hills: fills.orchid },
  trip: { icon: Luggage, sky: fills.sky, hills: fills.teal },
};

/** A category's artwork, with `children` as controls at its right edge. */
export function IdeaBanner({ category, children }) {
  const { icon: Icon, sky, hills } = ARTWORK_BY_CATEGORY[category];
  return (
    <View style={[styles.banner, { backgroundColor: sky }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 340 84" preserveAspectRatio="xMidYMax slice">
          <Circle cx="176" cy="52" r="30" fill={fills.cream} opacity="0.3" />
          <Circle cx="176" cy="52" r="19" fill={fills.cream} />
          <Circle cx="104" cy="20" r="2" fill={fills.cream} />
          <Circle cx="128" cy="36" r="1.5" fill={fills.cream} />
          <Path d="M0 56Q70 34 150 58T340 44V84H0Z" fill={hills} opacity="0.55" />
          <Path d="M0 76Q110 78 200 64T340 70V84H0Z" fill={hills} />
        </Svg>
      </View>
      <View aria-hidden style={styles.icon}>
        <Icon size={28} color={fills.ink} strokeWidth={1.75} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 84,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  icon: {
    marginRight: 'auto',
    padding: 14,
    borderRadius: radii.control,
    backgroundColor: fills.cream,
  },
});
