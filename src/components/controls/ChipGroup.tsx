import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Inline } from '../layout/Stack';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { Option } from './option';

export interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Wraps onto several lines. Otherwise the row scrolls, and centres the selected chip. */
  wrap?: boolean;
}

/** A single choice among chips. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  wrap = false,
}: ChipGroupProps<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<ReadonlyMap<Value, number>>(new Map());
  const selectedCenter = chipCenters.get(value);

  useEffect(() => {
    if (selectedCenter === undefined || viewportWidth === 0) return;
    const x = Math.max(selectedCenter - viewportWidth / 2, 0);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, viewportWidth, isMotionReduced]);

  function recordCenter(chipValue: Value, { x, width }: LayoutRectangle): void {
    setChipCenters((centers) => new Map(centers).set(chipValue, x + width / 2));
  }

  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      icon={option.icon}
      hue={option.hue}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
      onLayout={wrap ? undefined : (event) => recordCenter(option.value, event.nativeEvent.layout)}
    />
  ));

  return wrap ? (
    <Inline role="radiogroup" aria-label={label} gap="sm" wrap>
      {chips}
    </Inline>
  ) : (
    <ChipRow
      ref={scrollRef}
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
    >
      {chips}
    </ChipRow>
  );
}
