import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { ROUND_STROKE, SparkleShape } from '../../../components';
import { illustrationColors as fills, useAppTheme } from '../../../theme';

const DUSK_SKY = ['#8460EC', fills.orchid, '#F3A6C4', '#FFD2B4'];
const NIGHT_SKY = ['#1B1040', fills.night, '#6A44B8', fills.orchid];
// Each is [x, y, radius].
const STARS = [
  [28, 150, 2.5],
  [62, 84, 2],
  [104, 122, 3],
  [158, 66, 2],
  [206, 138, 1.8],
  [250, 92, 3],
  [372, 132, 2],
];

function Sky({ isNight }) {
  const gradientId = isNight ? 'welcomeNightSky' : 'welcomeDuskSky';
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {(isNight ? NIGHT_SKY : DUSK_SKY).map((color, index) => (
            <Stop key={color} offset={0.3 + index * 0.17} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect y="-160" width="390" height="600" fill={`url(#${gradientId})`} />
      <G fill={fills.white} opacity="0.85">
        {STARS.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} />
        ))}
        <SparkleShape x={186} y={102} scale={0.8} fill={fills.white} />
        <SparkleShape x={34} y={106} scale={0.55} fill={fills.white} />
      </G>
      <G fill={fills.cream}>
        <Circle cx="306" cy="232" r="104" opacity={isNight ? 0.06 : 0.14} />
        <Circle cx="306" cy="232" r="78" opacity={isNight ? 0.1 : 0.24} />
        <Circle cx="306" cy="232" r="54" />
      </G>
      <G fill={fills.white} opacity={isNight ? 0.1 : 0.3}>
        <Path d="M14 200a9 9 0 0 1 4-17a15 15 0 0 1 28-5a12 12 0 0 1 17 8a7 7 0 0 1 1 14Z" />
        <Path d="M212 186a7 7 0 0 1 3-14a12 12 0 0 1 23-2a8 8 0 1 1 4 16Z" />
      </G>
    </>
  );
}

function House() {
  return (
    <>
      <Path
        d="M171 178c-8-8 7-12 0-22"
        {...ROUND_STROKE}
        stroke={fills.white}
        strokeWidth="5"
        opacity="0.4"
      />
      <Rect x="162" y="186" width="19" height="44" rx="3" fill={fills.night} />
      <Rect x="66" y="248" width="136" height="96" rx="6" fill={fills.cream} />
      <Rect x="66" y="252" width="136" height="11" fill={fills.apricot} opacity="0.4" />
      <Path
        d="M52 251L134 182L216 251Z"
        fill={fills.indigo}
        stroke={fills.indigo}
        strokeWidth="10"
        strokeLinejoin="round"
      />
      <Circle cx="134" cy="224" r="9" fill={fills.yellow} />
      {[80, 159].map((x) => (
        <G key={x} transform={`translate(${x} 274)`}>
          <Rect width="29" height="29" rx="7" fill={fills.yellow} />
          <Path d="M14.5 0v29M0 14.5h29" stroke={fills.cream} strokeWidth="2" />
        </G>
      ))}
      <Path d="M119 344V298a15 15 0 0 1 30 0V344Z" fill={fills.coral} />
      <Circle cx="142" cy="313" r="2" fill={fills.cream} />
    </>
  );
}

function Garden() {
  return (
    <>
      <Rect x="24" y="290" width="7" height="56" rx="3" fill={fills.night} />
      <Ellipse cx="27" cy="268" rx="26" ry="40" fill={fills.teal} />
      <Ellipse cx="19" cy="256" rx="9" ry="16" fill={fills.mint} opacity="0.35" />
      <Path
        d="M202 264Q282 290 358 266M358 260V346"
        {...ROUND_STROKE}
        stroke={fills.night}
        strokeWidth="3"
      />
      <Rect
        x="226"
        y="271"
        width="23"
        height="30"
        rx="4"
        fill={fills.white}
        transform="rotate(6 237 271)"
      />
      <Path
        d="M268 275h24l8 9-6 5-3-3v18h-22v-18l-3 3-6-5Z"
        fill={fills.mint}
        stroke={fills.mint}
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Rect
        x="314"
        y="272"
        width="24"
        height="34"
        rx="4"
        fill={fills.yellow}
        transform="rotate(-6 326 272)"
      />
    </>
  );
}

function Partners() {
  return (
    <>
      <Path d="M222 410V376a22 22 0 0 1 44 0V410Z" fill={fills.lavender} />
      <Circle cx="247" cy="335" r="16.5" fill={fills.lavender} />
      <Path d="M262 410V380a22 22 0 0 1 44 0V410Z" fill={fills.peach} />
      <Circle cx="278" cy="341" r="15.5" fill={fills.peach} />
      <Path
        d="M240 334q2.5-3 5 0M251 334q2.5-3 5 0M244 341q4 3.5 8 0M269 341q2.5-3 5 0M280 340q2.5-3 5 0M274 347q4 3 7-1"
        {...ROUND_STROKE}
        stroke={fills.ink}
        strokeWidth="1.8"
      />
    </>
  );
}

function Flowers() {
  const flowers = [
    [38, 382, fills.pink],
    [54, 388, fills.yellow],
    [184, 380, fills.lavender],
    [338, 382, fills.yellow],
    [354, 388, fills.pink],
  ];
  return flowers.map(([x, y, color]) => (
    <G key={x} transform={`translate(${x} ${y})`}>
      <Path d="M0 0v20M0 12l4-4" {...ROUND_STROKE} stroke={fills.teal} strokeWidth="2" />
      <Circle r="4" fill={color} />
    </G>
  ));
}

/** A couple at home at dusk, or at night in the dark theme. It fills its parent, cropping the sky. */
export const WelcomeScene = memo(function WelcomeScene() {
  const { dark } = useAppTheme();
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width="100%" height="100%" viewBox="0 -160 390 600" preserveAspectRatio="xMidYMax slice">
        <Sky isNight={dark} />
        <Path
          d="M0 244C70 226 150 246 220 272S340 290 390 276V440H0Z"
          fill={dark ? '#9169D6' : fills.orchid}
        />
        <Path d="M0 314C80 290 170 290 250 312S350 344 390 338V440H0Z" fill={fills.violet} />
        <Garden />
        <House />
        <Path d="M0 344C90 326 190 330 270 350S360 368 390 366V440H0Z" fill={fills.indigo} />
        <Path
          d="M120 333h28c2 22-22 34-6 72H84c-2-36 34-48 36-72Z"
          fill={fills.violet}
          opacity="0.55"
        />
        <Partners />
        <Flowers />
        <Path d="M0 406C110 394 270 392 390 406V440H0Z" fill={fills.night} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
