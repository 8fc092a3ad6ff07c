import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from './theme';

/** Each is an outline filled with the surface color, one accented part, and details drawn as lines. */
const DRAWINGS = {
  home: {
    outline: 'M96 24h10v22H96z M44 54l36-28 36 28v48H44z',
    accent: 'M70 102V74h20v28z',
    details: 'M34 62l46-36 46 36 M22 102h116 M53 66h9v10h-9z M98 66h9v10h-9z M80 48v6',
  },
  receipt: {
    outline: 'M52 18h56v86l-9.3-6-9.3 6-9.4-6-9.3 6-9.4-6-9.3 6z',
    accent: 'M84 74h14v10H84z',
    details: 'M62 34h36 M62 46h24 M62 58h30 M62 79h10',
  },
  search: {
    outline: 'M46 20h52v76H46z',
    accent: 'M98 54a18 18 0 1 0 0.01 0z',
    details: 'M56 34h30 M56 46h22 M56 58h14 M111 85l15 15',
  },
  done: {
    outline: 'M80 18l34 12v28c0 22-14 37-34 45-20-8-34-23-34-45V30z',
    accent: 'M80 40a19 19 0 1 0 0.01 0z',
    details: 'M71 59l7 7 12-13',
  },
};

export type DrawingName = keyof typeof DRAWINGS;

export function Drawing({ name }: { name: DrawingName }): ReactNode {
  const colors = useColors();
  const { outline, accent, details } = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg
        width={160}
        height={120}
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={80} cy={60} r={58} fill={colors.positive.fill} stroke="none" />
        <Path d={outline} fill={colors.surface} />
        <Path d={accent} fill={colors.caution.fill} />
        <Path d={details} fill="none" />
      </Svg>
    </View>
  );
}
