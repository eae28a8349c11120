import type { AttachmentParent } from '@waypurse/domain/files/fileRecord';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useAttachments } from '@/data/files';

/** Marks a list row whose record has an attachment. */
export function AttachmentIcon({ parent }: { parent: AttachmentParent }): ReactNode {
  if (useAttachments(parent).length === 0) return null;
  return (
    <View accessible role="img" aria-label="Has an attachment">
      <Icon name="paperclip" size="sm" color="secondaryText" />
    </View>
  );
}
