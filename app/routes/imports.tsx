import { ImportScreen } from '@/screens/import/ImportScreen';

import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Import: undefined;
  }
}

export const importRoutes: StackRoute[] = [
  { name: 'Import', path: 'import', getScreen: () => ImportScreen },
];
