import type { ReactNode } from 'react';

import { Stack } from '@/components/layout/Stack';
import { Wordmark } from '@/components/Wordmark';
import { createThemedStyles } from '@/themes/ThemeContext';

/** What the app switcher shows instead of figures. */
export function Cover(): ReactNode {
  const styles = useStyles();
  return (
    <Stack fill align="center" justify="center" style={styles.cover}>
      <Wordmark />
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({ cover: { backgroundColor: colors.page } }));
