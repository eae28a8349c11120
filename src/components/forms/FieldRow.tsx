import { Children, type ReactNode } from 'react';

import { Inline, Stack } from '../layout/Stack';

/** Short fields side by side, at equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline align="flex-start">
      {Children.map(children, (field) => field && <Stack fill>{field}</Stack>)}
    </Inline>
  );
}
