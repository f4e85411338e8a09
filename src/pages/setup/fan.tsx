import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/shared/ui/theme';

const SIZE = 104;
const RADII = [34, 50, 66, 82, 98];

/** The five arcs, as an ornament. */
export function Fan(): ReactElement {
  const theme = useTheme();
  return (
    <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE} ${-SIZE} ${SIZE} ${SIZE}`} aria-hidden>
      {RADII.map((radius, row) => {
        const rib = (radius * Math.PI) / 2 / (row + 3);
        return (
          <Path
            key={radius}
            d={`M${-radius} 0A${radius} ${radius} 0 0 1 0 ${-radius}`}
            fill="none"
            stroke={theme.accent}
            strokeOpacity={1 - 0.17 * row}
            strokeWidth={12}
            strokeDasharray={[rib - 3, 3]}
            strokeDashoffset={-1.5}
          />
        );
      })}
    </Svg>
  );
}
