import type { ReactNode } from 'react';

import type { Tone } from '@/themes/palettes';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { ListRow, type ListRowProps } from './ListRow';

interface SettingsRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'onPress'> {
  icon: IconName;
  tone?: Tone;
  /** The setting's current value, in a word or two. */
  value?: string;
}

export function SettingsRow({ icon, tone, value, ...row }: SettingsRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size="sm" />}
      trailing={
        value !== undefined && (
          <Text variant="button" color="secondaryText">
            {value}
          </Text>
        )
      }
      hasChevron={row.onPress !== undefined}
      isMultiline
      {...row}
    />
  );
}
