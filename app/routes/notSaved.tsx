import { NotSavedScreen } from '@/screens/not-saved/NotSavedScreen';

import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    NotSaved: undefined;
  }
}

export const notSavedRoutes: StackRoute[] = [
  { name: 'NotSaved', path: 'not-saved', getScreen: () => NotSavedScreen },
];
