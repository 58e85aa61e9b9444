import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { metresBetween } from '@/contract/places/distance';
import type { NearbyCleaner } from '@/contract/recruiting/shapes';
import type { Position } from '@/contract/shapes';

import { font, radius, themed, useTheme } from '../theme';
import { useKilometres } from './distances';

export interface NearbyMapProps {
  centre: Position;
  radiusKm: number;
  cleaners: NearbyCleaner[];
}

const HEIGHT = 210;
const RING = 84;
const HOUSE = 'M0 -7 L7 0 H5 V6 H-5 V0 H-7 Z';

/** By distance and bearing from the centre, with north at the top. */
function pointOf(place: Position, { centre, radiusKm }: NearbyMapProps): { cx: number; cy: number } {
  const reach = (RING * metresBetween(centre, place)) / (radiusKm * 1000);
  const east = (place.lng - centre.lng) * Math.cos((centre.lat * Math.PI) / 180);
  const bearing = Math.atan2(east, place.lat - centre.lat);
  return { cx: reach * Math.sin(bearing), cy: -reach * Math.cos(bearing) };
}

/** The cleaners around a property, drawn without map tiles. */
export function NearbyPlot(map: NearbyMapProps): ReactElement {
  const { t } = useTranslation();
  const { color, tones } = useTheme();
  const kilometres = useKilometres();
  const lettering = { fill: color.secondary, fontFamily: font.medium, fontSize: 12 };

  return (
    <View accessible role="img" aria-label={t('recruiting.search.map')} style={useMapStyles().frame}>
      <Svg width="100%" height="100%" viewBox={`-140 ${-HEIGHT / 2 - 6} 280 ${HEIGHT}`}>
        <Circle r={RING} fill={tones.primary.soft} stroke={color.link} />
        <Circle r={RING / 2} fill="none" stroke={color.border} strokeDasharray="4 4" />
        <SvgText y={-RING - 7} textAnchor="middle" {...lettering}>
          {t('recruiting.search.north')}
        </SvgText>
        <SvgText x={RING + 9} y={4} {...lettering}>
          {kilometres(map.radiusKm)}
        </SvgText>
        <Circle r={12} fill={color.slate} />
        <Path d={HOUSE} fill={color.onSolid} />
        {map.cleaners.map((cleaner) => (
          <Circle
            key={cleaner.id}
            {...pointOf(cleaner, map)}
            r={6}
            fill={color.link}
            stroke={color.surface}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

export const useMapStyles = themed(({ color }) =>
  StyleSheet.create({
    frame: {
      height: HEIGHT,
      overflow: 'hidden',
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: color.line,
      backgroundColor: color.surface,
    },
  }),
);
