import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';

/** Marks a list row whose record has an attachment. */
export function AttachmentIcon(): ReactNode {
  return (
    <View accessible role="img" aria-label="Has an attachment">
      <Icon name="paperclip" size="sm" color="secondaryText" />
    </View>
  );
}
