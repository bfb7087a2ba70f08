import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

/** Colours of the drawn objects; they read on both the light and the dark backdrop. */
export const ART_COLORS = {
  green: '#1F9459',
  darkGreen: '#115634',
  mint: '#C6E9D4',
  yellow: '#F5C518',
  amber: '#E8A317',
  red: '#D1453B',
  blue: '#2E73C8',
  ink: '#1F2625',
  grey: '#85908C',
  white: '#FFFFFF',
} as const;

const { green, darkGreen, mint, yellow, amber, ink, grey, white } = ART_COLORS;

/** Each figure stands with the middle of its base at (`x`, `y`). */
interface Transform {
  x: number;
  y: number;
  scale?: number;
}

function TransformGroup({
  x,
  y,
  scale = 1,
  children,
}: Transform & { children: ReactNode }): ReactNode {
  return <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>;
}

function Wheel({ x }: { x: number }): ReactNode {
  return (
    <>
      <Circle cx={x} cy={-11} r={10.5} fill={ink} stroke={grey} strokeWidth={1} />
      <Circle cx={x} cy={-11} r={4.5} fill={white} />
    </>
  );
}

export function Rickshaw(transform: Transform): ReactNode {
  return (
    <TransformGroup {...transform}>
      <Path d="M-24-60h46l8 26v20h-54z" fill={darkGreen} />
      <Path d="M21-61h8l11 26H27z" fill={mint} />
      <Path d="M-47-36v-20q0-16 16-16h50q9 0 12 11h-47q-7 0-7 7v18z" fill={yellow} />
      <Rect x={-41} y={-58} width={11} height={14} rx={4} fill={amber} />
      <Rect x={1} y={-61} width={3.5} height={42} fill={yellow} />
      <Path d="M-48-37h26v10q0 6 6 6h32q6 0 7-6l2-10h14q9 6 9 17v8h-90q-6 0-6-6z" fill={green} />
      <Rect x={-48} y={-32} width={26} height={3} fill={white} />
      <Circle cx={44} cy={-28} r={3.5} fill={yellow} />
      <Wheel x={-29} />
      <Wheel x={37} />
    </TransformGroup>
  );
}

export function Car(transform: Transform): ReactNode {
  return (
    <TransformGroup {...transform}>
      <Path
        d="M-54-17v-14l8-17q2-5 8-5h46q5 0 9 4l14 15 16 3q8 2 8 9v5q0 6-6 6h-97q-6 0-6-6z"
        fill={green}
      />
      <Path d="M-45-34l6-13h24v13zM-10-47H8q2 0 4 2l10 11h-32z" fill={mint} />
      <Rect x={46} y={-28} width={8} height={5} rx={2.5} fill={yellow} />
      <Rect x={-8} y={-29} width={8} height={2.5} rx={1} fill={darkGreen} />
      <Wheel x={-32} />
      <Wheel x={32} />
    </TransformGroup>
  );
}

export function Pump(transform: Transform): ReactNode {
  const { colors } = useTheme();
  return (
    <TransformGroup {...transform}>
      <Path
        d="M20-34h4q6 0 6 6v8a5 5 0 0 0 10 0v-34l-8-9"
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={-21} y={-80} width={42} height={80} rx={9} fill={green} />
      <Rect x={-14} y={-72} width={28} height={20} rx={4} fill={white} />
      <Path d="M-8-65H8M-8-59H2" stroke={darkGreen} strokeWidth={3} strokeLinecap="round" />
      <Path d="M0-43q9 10 9 16a9 9 0 0 1-18 0q0-6 9-16z" fill={yellow} />
      <Rect x={-26} y={-8} width={52} height={8} rx={3} fill={darkGreen} />
    </TransformGroup>
  );
}

const PIN_SYMBOLS = {
  clock: 'M0-34v9l6 4',
  check: 'M-7-25l5 5 9-11',
  warning: 'M0-34v9M0-18v.1',
  plus: 'M0-33v14M-7-26H7',
};

interface PinProps extends Transform {
  color: string;
  symbol: keyof typeof PIN_SYMBOLS;
}

export function Pin({ color, symbol, ...transform }: PinProps): ReactNode {
  return (
    <TransformGroup {...transform}>
      <Path
        d="M-7-44H7q11 0 11 11v14Q18-8 7-8L0 0l-7-8q-11 0-11-11v-14q0-11 11-11z"
        fill={color}
        stroke={white}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Stroke d={PIN_SYMBOLS[symbol]} color={white} width={4} />
    </TransformGroup>
  );
}

interface StrokeProps {
  d: string;
  color: string;
  width: number;
  dashes?: string;
}

export function Stroke({ d, color, width, dashes }: StrokeProps): ReactNode {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
