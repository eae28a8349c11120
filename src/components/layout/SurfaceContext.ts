import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

import { createThemedStyles } from '@/themes/ThemeContext';

/** What lies behind a container or control, which decides its fill and outline. */
export const SurfaceContext = createContext<'page' | 'panel'>('page');

export function useSurfaceStyle(): Pick<ViewStyle, 'backgroundColor' | 'borderColor'> {
  return useStyles()[use(SurfaceContext)];
}

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.card, borderColor: colors.outline },
  panel: { backgroundColor: colors.panelTile, borderColor: colors.panelOutline },
}));
