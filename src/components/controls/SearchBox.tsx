import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

interface SearchBoxProps {
  value: string;
  placeholder: string;
  onChange(value: string): void;
}

export function SearchBox({ value, placeholder, onChange }: SearchBoxProps): ReactNode {
  return (
    <TextBox
      role="searchbox"
      label="Search"
      value={value}
      placeholder={placeholder}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" color="secondaryText" />}
      trailing={
        value === '' ? undefined : (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            color="secondaryText"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
