import Svg, { Path, Rect } from 'react-native-svg';

import { brandColors } from '../config/colors';

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect x={2} y={6} width={44} height={41} rx={10} fill={brandColors.page} />
      <Rect x={11} y={0} width={6} height={14} rx={3} fill={brandColors.binding} />
      <Rect x={31} y={0} width={6} height={14} rx={3} fill={brandColors.binding} />
      <Path
        d="M14 29l7 7 13-14"
        fill="none"
        stroke={brandColors.tick}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
