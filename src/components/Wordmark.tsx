import type { ReactNode } from 'react';

import { BrandMark } from './BrandMark';
import { Inline } from './layout/Stack';
import { Text } from './Text';

export function Wordmark(): ReactNode {
  return (
    <Inline gap="sm">
      <BrandMark size="sm" />
      <Text variant="title" color="brandText">
        Waypurse
      </Text>
    </Inline>
  );
}
