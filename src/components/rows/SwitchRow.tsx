import type { ReactNode } from 'react';

import { Switch, type SwitchProps } from '../controls/Switch';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from './ListRow';

interface SwitchRowProps extends Omit<SwitchProps, 'label'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

export function SwitchRow({ title, subtitle, icon, ...control }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={icon && <IconTile icon={icon} size="sm" />}
      accessory={<Switch label={title} {...control} />}
      isMultiline
    />
  );
}
