import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { ART_COLORS, Car, Pin, Pump, Rickshaw, Stroke } from './figures';

const WIDTH = 240;
const HEIGHT = 150;
const GROUND_Y = 140;

const { green, darkGreen, mint, yellow, amber, red, blue, ink, grey, white } = ART_COLORS;

const SCENES = {
  queue: (
    <>
      <Rickshaw x={78} y={GROUND_Y} />
      <Pump x={172} y={GROUND_Y} />
      <Pin x={172} y={54} color={amber} symbol="clock" />
    </>
  ),
  safety: (
    <>
      <Rickshaw x={84} y={GROUND_Y} />
      <Rect x={175} y={80} width={5} height={60} fill={grey} />
      <Path d="M177.5 22l29 10v22q0 24-29 36-29-12-29-36V32z" fill={green} />
      <Stroke d="M165 55l9 9 17-19" color={white} width={6} />
    </>
  ),
  location: (
    <>
      <Stroke d="M62 108l58 4 58-12M120 112l4-46" color={grey} width={2.5} dashes="1 7" />
      <Circle cx={120} cy={112} r={22} fill={blue} opacity={0.2} />
      <Circle cx={120} cy={112} r={9} fill={blue} stroke={white} strokeWidth={3} />
      <Pin x={60} y={104} color={amber} symbol="clock" scale={0.9} />
      <Pin x={124} y={62} color={green} symbol="check" scale={1.2} />
      <Pin x={182} y={96} color={red} symbol="clock" scale={0.9} />
    </>
  ),
  pump: (
    <>
      <Pump x={104} y={GROUND_Y} scale={1.25} />
      <Pin x={178} y={68} color={amber} symbol="plus" />
    </>
  ),
  search: (
    <>
      <Pump x={88} y={GROUND_Y} scale={1.15} />
      <Stroke d="M180 88l20 22" color={amber} width={10} />
      <Circle cx={162} cy={66} r={26} fill={mint} stroke={amber} strokeWidth={7} />
      <Stroke d="M148 62q3-10 13-11" color={white} width={4} />
    </>
  ),
  route: (
    <>
      <Stroke d="M134 126q64 0 48-28t-56-28" color={green} width={4} dashes="1 9" />
      <Car x={76} y={GROUND_Y} scale={0.9} />
      <Pin x={186} y={104} color={amber} symbol="clock" scale={0.85} />
      <Pin x={120} y={68} color={green} symbol="check" />
    </>
  ),
  vehicle: (
    <>
      <Rickshaw x={66} y={GROUND_Y} scale={0.95} />
      <Car x={172} y={GROUND_Y} scale={0.9} />
      <Pin x={164} y={82} color={amber} symbol="plus" />
    </>
  ),
  offline: (
    <>
      <Rickshaw x={96} y={GROUND_Y} />
      <Path d="M156 62a14 14 0 0 1-1-28 20 20 0 0 1 38-3 15.5 15.5 0 0 1 2 31z" fill={grey} />
      <Stroke d="M168 35l15 15M183 35l-15 15" color={white} width={4.5} />
    </>
  ),
  warning: (
    <>
      <Car x={104} y={GROUND_Y} />
      <Pin x={170} y={84} color={red} symbol="warning" scale={1.25} />
    </>
  ),
  done: (
    <>
      <Rickshaw x={98} y={GROUND_Y} />
      <Pin x={172} y={78} color={green} symbol="check" scale={1.3} />
      <Stroke d="M204 26l7-7M209 44h10M139 24l-6-7" color={yellow} width={4} />
    </>
  ),
  account: (
    <>
      <Rect x={86} y={22} width={68} height={118} rx={13} fill={ink} stroke={grey} />
      <Rect x={91} y={28} width={58} height={106} rx={9} fill={white} />
      <Circle cx={120} cy={58} r={11} fill={green} />
      <Path d="M100 92q0-19 20-19t20 19z" fill={green} />
      <Stroke d="M104 104h32" color={darkGreen} width={4.5} dashes="0.1 7.9" />
      <Rect x={100} y={115} width={40} height={11} rx={5} fill={yellow} />
      <Pin x={176} y={76} color={green} symbol="check" />
    </>
  ),
  reminder: (
    <>
      <Pump x={86} y={GROUND_Y} scale={1.15} />
      <Circle cx={172} cy={84} r={7} fill={amber} />
      <Path d="M146 82q8-8 8-26a18 18 0 0 1 36 0q0 18 8 26z" fill={yellow} />
      <Stroke d="M143 52q1-10 8-17M201 52q-1-10-8-17" color={amber} width={4} />
    </>
  ),
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  height: number;
}

export function Illustration({ name, height }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const width = (height * WIDTH) / HEIGHT;
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path d="M18 140a106 106 0 1 1 204 0z" fill={colors.primaryTint} />
      <Stroke d="M26 48h26M16 58h20M206 100h22" color={colors.primarySoft} width={5} />
      <Stroke d="M8 142h224" color={colors.primarySoft} width={5} />
      {SCENES[name]}
    </Svg>
  );
}
