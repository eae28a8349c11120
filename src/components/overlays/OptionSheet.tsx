import { normalizeText } from '@waypurse/domain/text/text';
import { type ReactNode, useState } from 'react';

import type { Option } from '../controls/option';
import { SearchBox } from '../controls/SearchBox';
import { EmptyState } from '../feedback/EmptyState';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Stack } from '../layout/Stack';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { openSheet } from './overlayStore';
import { Sheet } from './Sheet';
import { useSheet } from './SheetContext';

const MAX_OPTIONS_WITHOUT_SEARCH = 16;

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** The current choice. Leave it out for a menu of actions. */
  value?: NoInfer<Value>;
  onSelect(value: Value): void;
}

/** Opens a list from which one option is picked. A long list gains a search box. */
export function openOptionSheet<Value>(props: OptionSheetProps<Value>): void {
  openSheet<OptionSheetProps<Value>>(OptionSheet, props);
}

function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
}: OptionSheetProps<Value>): ReactNode {
  const { close } = useSheet();
  const [search, setSearch] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const isMenu = value === undefined;
  const query = normalizeText(search);
  const matches = options.filter((option) =>
    normalizeText(`${option.label} ${option.caption ?? ''}`).includes(query),
  );

  return (
    <Sheet
      title={title}
      isFullHeight={isSearchable}
      toolbar={
        isSearchable && <SearchBox placeholder="Search" value={search} onChange={setSearch} />
      }
    >
      {matches.length === 0 && (
        <EmptyState icon="magnify" title="No match" message="Check the spelling, or type less." />
      )}
      <Stack role={isMenu ? 'group' : 'radiogroup'}>
        <RowGroup>
          {matches.map((option) => (
            <ListRow
              key={option.label + String(option.value)}
              role={isMenu ? 'button' : 'radio'}
              aria-checked={isMenu ? undefined : option.value === value}
              title={option.label}
              subtitle={option.caption}
              isMultiline
              leading={option.icon && <IconTile icon={option.icon} hue={option.hue} size="sm" />}
              accessory={option.value === value && <Icon name="check-bold" color="brandText" />}
              onPress={() => {
                close();
                onSelect(option.value);
              }}
            />
          ))}
        </RowGroup>
      </Stack>
    </Sheet>
  );
}
