import { CATEGORY_COLORS } from '@expense-tracker/domain';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

// Decorative sketches of the Pro charts, on a 140 × 52 canvas. They show none of the user's data.

type BlockProps = { x?: number; y: number; width: number; height: number; fill: string; opacity?: number };

const { blue, green, orange, pink, teal, violet } = CATEGORY_COLORS;

const LINE_STYLE = { fill: 'none', strokeWidth: 2.5, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const RATE_LINE = 'M2 36 L29 24 L56 32 L84 12 L111 19 L138 5';
const HEATMAP_OPACITIES = [0.15, 0.55, 0.15, 1, 0.3, 0.15, 0.75, 0.3, 0.55, 0.15, 0.3];
const STACK_HEIGHTS = [9, 13, 7, 16, 11, 14];

function Block({ x = 0, y, ...props }: BlockProps): ReactNode {
  return <Rect transform={`translate(${x} ${y})`} rx={4} {...props} />;
}

const DRAWINGS = {
  rates: (
    <>
      <Path d={`${RATE_LINE} V52 H2 Z`} fill={teal} opacity={0.14} />
      <Path d={RATE_LINE} stroke={teal} {...LINE_STYLE} />
    </>
  ),
  categories: STACK_HEIGHTS.flatMap((height, index) => [
    <Block key={`bottom-${index}`} x={index * 24.5} y={36} width={17} height={16} fill={violet} />,
    <Block key={`middle-${index}`} x={index * 24.5} y={34 - height} width={17} height={height} fill={green} />,
    <Block key={`top-${index}`} x={index * 24.5} y={32 - 2 * height} width={17} height={height} fill={orange} />,
  ]),
  activity: range(24).map((index) => (
    <Block
      key={index}
      x={(index % 8) * 17.8}
      y={Math.floor(index / 8) * 18}
      width={15}
      height={15}
      fill={green}
      opacity={HEATMAP_OPACITIES[index % HEATMAP_OPACITIES.length]}
    />
  )),
  merchants: (
    <>
      <Path d="M2 20 L29 12 L56 18 L84 4 L111 14 L138 8" stroke={green} {...LINE_STYLE} />
      <Path d="M2 38 L29 30 L56 35 L84 24 L111 33 L138 22" stroke={orange} {...LINE_STYLE} />
      <Path d="M2 48 L29 47 L56 44 L84 48 L111 44 L138 42" stroke={blue} {...LINE_STYLE} />
    </>
  ),
  tags: [140, 96, 54].map((width, index) => (
    <Block key={width} y={3 + index * 18} width={width} height={10} fill={pink} opacity={1 - index * 0.3} />
  )),
  currencies: (
    <>
      <Block y={6} width={88} height={16} fill={green} />
      <Block x={91} y={6} width={49} height={16} fill={orange} />
      <Block y={30} width={64} height={16} fill={green} />
      <Block x={67} y={30} width={44} height={16} fill={blue} />
      <Block x={114} y={30} width={26} height={16} fill={orange} />
    </>
  ),
};

export type IllustrationName = keyof typeof DRAWINGS;

export function ChartIllustration({ name }: { name: IllustrationName }): ReactNode {
  return (
    <Svg width="100%" height={52} viewBox="0 0 140 52">
      {DRAWINGS[name]}
    </Svg>
  );
}
