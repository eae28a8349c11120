import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Inline, Stack } from '../layout/Stack';
import { useWindowTraits } from '../useWindowTraits';

/** Short fields side by side at equal widths, or one under another when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { hasLargeText } = useWindowTraits();
  return (
    <Inline align="flex-start" wrap={hasLargeText}>
      {Children.map(
        children,
        (field) =>
          field && (
            <Stack fill={!hasLargeText} style={hasLargeText && styles.fullWidth}>
              {field}
            </Stack>
          ),
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' } });
