import { CategoriesScreen } from '@/screens/categories/CategoriesScreen';

import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Categories: undefined;
  }
}

export const categoryRoutes: StackRoute[] = [
  { name: 'Categories', path: 'categories', getScreen: () => CategoriesScreen },
];
