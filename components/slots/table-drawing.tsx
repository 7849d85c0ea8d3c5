import { range } from 'es-toolkit';
import Svg, { Circle } from 'react-native-svg';

import { tint } from '@/constants/palette';

const SIZE = 48;
const MIDDLE = SIZE / 2;
const SEAT_DISTANCE = 19;

/** A round table from above, with its seats. */
export function TableDrawing({ seats, color }: { seats: number; color: string }) {
  const angles = range(seats).map((seat) => (2 * Math.PI * (seat + 0.5)) / seats);

  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Circle
        cx={MIDDLE}
        cy={MIDDLE}
        r={11}
        fill={tint(color, 0.2)}
        stroke={color}
        strokeWidth={2}
      />
      {angles.map((angle) => (
        <Circle
          key={angle}
          cx={MIDDLE + SEAT_DISTANCE * Math.sin(angle)}
          cy={MIDDLE + SEAT_DISTANCE * Math.cos(angle)}
          r={4.5}
          fill={color}
        />
      ))}
    </Svg>
  );
}
