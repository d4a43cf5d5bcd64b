import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { TEE_COLORS } from '@/constants/theme';

import { useThemeColors } from './theme';

/** Three tee markers whose shots reach one flag. */
export function Illustration({ height }: { height: number }): ReactElement {
  const colors = useThemeColors();

  return (
    <Svg aria-hidden viewBox="0 0 320 190" width="100%" height={height} fill="none" strokeLinecap="round">
      <Path d="M1 13V1h12M307 1h12v12M319 177v12h-12M13 189H1v-12" stroke={colors.outline} />
      <Path d="M18 150c40-34 78-40 120-26s60-24 104-24c30 0 48 20 60 50z" fill={colors.primaryContainer} />
      <G stroke={colors.primary}>
        <Ellipse cx={250} cy={150} rx={54} ry={15} fill={colors.illustrationFill} />
        <Ellipse cx={252} cy={150} rx={32} ry={8} opacity={0.35} />
        <Path d="M18 150h178M30 162h96M52 172h46" />
        <Path
          d="M40 130C90-14 208-14 247 144M80 130C122 22 208 24 246 145M120 131C152 60 210 62 245 146"
          strokeWidth={1.4}
          strokeDasharray="1 5"
        />
        <Circle cx={36} cy={142} r={8} fill={TEE_COLORS.white} strokeWidth={1.3} />
        <Circle cx={76} cy={142} r={8} fill={TEE_COLORS.yellow} strokeWidth={1.3} />
        <Circle cx={116} cy={142} r={8} fill={TEE_COLORS.red} strokeWidth={1.3} />
        <Path d="M256 150V62" strokeWidth={2} />
      </G>
      <Ellipse cx={256} cy={150} rx={5} ry={2} fill={colors.primary} />
      <Path d="M256 62l34 12-34 12z" fill={colors.primary} />
    </Svg>
  );
}
