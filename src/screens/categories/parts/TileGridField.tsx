import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Option } from '@/components/controls/option';
import { Field, type FieldProps } from '@/components/forms/Field';
import { useFieldState } from '@/components/forms/FormContext';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Inline } from '@/components/layout/Stack';
import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, opacity, radius, spacing } from '@/themes/tokens';

interface TileGridFieldProps extends FieldProps {
  options: readonly (Option<string> & { icon: IconName })[];
}

/** A single choice among icon tiles, six to a row. */
export function TileGridField({ options, ...field }: TileGridFieldProps): ReactNode {
  const styles = useStyles();
  const { value, setValue } = useFieldState<string>(field.name);
  return (
    <Field {...field}>
      <Inline role="radiogroup" aria-label={field.label} gap="none" wrap style={styles.grid}>
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => setValue(option.value)}
            style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
          >
            <View style={[styles.ring, option.value === value && styles.selectedRing]}>
              <IconTile icon={option.icon} hue={option.hue} size="sm" />
            </View>
          </Pressable>
        ))}
      </Inline>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { marginHorizontal: -spacing.sm },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: spacing.xxs },
  ring: {
    padding: spacing.xxs,
    borderWidth: borderWidth.ring,
    borderRadius: radius.chip,
    borderColor: colors.page,
  },
  selectedRing: { borderColor: colors.text },
  pressed: { opacity: opacity.pressed },
}));
