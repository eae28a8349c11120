import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/themes/ThemeContext';
import { borderWidth, size } from '@/themes/tokens';

const VIEW_BOX = '0 0 400 48';
const CURVE = 'M0 46C100 46 100 2 200 2S300 46 400 46';

/** The panel's lower edge, stretched to the screen's width. */
export function Arch(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.arch}>
      <Svg width="100%" height={size.arch} viewBox={VIEW_BOX} preserveAspectRatio="none">
        <Path d={`${CURVE}V0H0Z`} fill={colors.panel} />
        <Path d={CURVE} fill="none" stroke={colors.archLine} strokeWidth={borderWidth.control} />
      </Svg>
    </View>
  );
}

// The overlap hides the seam that appears when the panel ends on a fractional pixel.
const styles = StyleSheet.create({ arch: { marginTop: -StyleSheet.hairlineWidth } });
