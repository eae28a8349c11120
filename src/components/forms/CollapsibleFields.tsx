import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { opacity, size, spacing } from '@/themes/tokens';

import { Icon } from '../Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../Text';
import { useFormContext } from './FormContext';
import { RevealFieldContext } from './FormScrollView';

interface CollapsibleFieldsProps {
  label: string;
  /** Shown while collapsed: what is filled in, or what could be. */
  summary?: string;
  /** The fields inside. An error in one of them expands the group. */
  fieldNames: readonly string[];
  onToggle?(isExpanded: boolean): void;
  children: ReactNode;
}

/** Folds the rarer fields of a form behind one row. */
export function CollapsibleFields({
  label,
  summary,
  fieldNames,
  onToggle,
  children,
}: CollapsibleFieldsProps): ReactNode {
  const { getError } = useFormContext();
  const revealField = use(RevealFieldContext);
  const viewRef = useRef<View>(null);
  // Once expanded, the fields stay mounted, so that their invalid text still blocks a submit.
  const [state, setState] = useState<'unmounted' | 'expanded' | 'collapsed'>('unmounted');
  const isExpanded = state === 'expanded';
  if (!isExpanded && fieldNames.some(getError)) setState('expanded');

  useEffect(() => {
    if (viewRef.current && isExpanded) return revealField?.(viewRef.current);
  }, [isExpanded, revealField]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[styles.group, !isExpanded && styles.collapsedGroup]}
    >
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => {
          setState(isExpanded ? 'collapsed' : 'expanded');
          onToggle?.(!isExpanded);
        }}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
      >
        <Text variant="button" color="brandText">
          {label}
        </Text>
        <Text variant="caption" align="right" numberOfLines={1} style={styles.summary}>
          {!isExpanded && summary}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="brandText" />
      </Pressable>
      {state !== 'unmounted' && (
        <Stack gap="field" style={!isExpanded && styles.hidden}>
          {children}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The toggle's touch target is taller than its text, and supplies part of the gap around it.
  group: { marginTop: -spacing.sm },
  collapsedGroup: { marginBottom: -spacing.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.touchTarget,
  },
  summary: { flex: 1 },
  hidden: { display: 'none' },
  pressed: { opacity: opacity.pressed },
});
