import type { Category } from '@waypurse/domain/records/schema';
import { CATEGORY_COLORS } from '@waypurse/domain/records/tables/categories';
import type { ReactNode } from 'react';

import { useFormContext } from '@/components/forms/FormContext';
import { toIconName } from '@/components/Icon';

import { CATEGORY_ICONS } from './categoryIcons';
import { TileGridField } from './TileGridField';

/** The colour and icon grids. Each previews the other's choice. */
export function AppearanceFields(): ReactNode {
  const { icon, color } = useFormContext<Category>().values;
  return (
    <>
      <TileGridField
        name="color"
        label="Colour"
        options={CATEGORY_COLORS.map((hue) => ({
          value: hue,
          label: hue,
          icon: toIconName(icon),
          hue,
        }))}
      />
      <TileGridField
        name="icon"
        label="Icon"
        options={CATEGORY_ICONS.map(([value, label]) => ({
          value,
          label,
          icon: value,
          hue: value === icon ? color : undefined,
        }))}
      />
    </>
  );
}
