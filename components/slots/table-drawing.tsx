import { range } from 'es-toolkit';
import Svg, { Circle } from 'react-native-svg';

import { tint } from '@/constants/palette';

const SIZE = 36;
const MIDDLE = SIZE / 2;
const SEAT_DISTANCE = 14;

/** A round table from above, with its seats. */
export function TableDrawing({ seats, color }: { seats: number; color: string }) {
  const angles = range(seats).map((seat) => (2 * Math.PI * (seat + 0.5)) / seats);

  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Circle
        cx={MIDDLE}
        cy={MIDDLE}
        r={8}
        fill={tint(color, 0.2)}
        stroke={color}
        strokeWidth={1.5}
      />
      {angles.map((angle) => (
        <Circle
          key={angle}
          cx={MIDDLE + SEAT_DISTANCE * Math.sin(angle)}
          cy={MIDDLE + SEAT_DISTANCE * Math.cos(angle)}
          r={3.5}
          fill={color}
        />
      ))}
    </Svg>
  );
}
