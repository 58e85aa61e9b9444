import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type Tone, useTheme } from '../theme';
import { disc, type Drawing, type Paint, sparkle } from './drawing';

const BACKDROP =
  'M22 66C18 34 46 8 82 8s60 20 58 54-24 52-60 52-55-18-58-48z' + disc(14, 40, 4) + disc(146, 96, 3);
const SPARKLES = sparkle(140, 20, 9) + sparkle(151, 36, 5) + sparkle(17, 96, 6);

interface IllustrationProps {
  drawing: Drawing;
  width: number;
  tone?: Tone;
}

/** Paints a drawing in the app's one style: outlined shapes on a soft patch, with sparkles. */
export function Illustration({ drawing, width, tone = 'primary' }: IllustrationProps): ReactElement {
  const { color, tones } = useTheme();
  const { text: stroke, tint, solid } = tones[tone];
  const paints: Record<Paint, { fill: string; stroke: string }> = {
    paper: { fill: color.surface, stroke },
    tint: { fill: tint, stroke },
    solid: { fill: solid, stroke },
    accent: { fill: tones.amber.tint, stroke: tones.amber.text },
    line: { fill: 'none', stroke },
    chalk: { fill: 'none', stroke: color.onSolid },
  };
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 160 120">
        <Path d={BACKDROP} fill={tint} opacity={0.7} />
        <Path d={SPARKLES} fill={solid} />
        {drawing.map(([paint, path]) => (
          <Path
            key={path}
            d={path}
            {...paints[paint]}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
