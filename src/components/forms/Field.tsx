import { type ReactNode, use, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '@/themes/tokens';

import { Text } from '../Text';
import { useFormContext } from './FormContext';
import { RevealFieldContext } from './FormScrollView';

export interface FieldProps {
  /** The key of its value. Use the row's field name, so that a commit's error finds it. */
  name: string;
  label: string;
  /** Marks the label. The table's schema decides what may be blank. */
  isOptional?: boolean;
  /** For a control that explains itself. */
  isLabelHidden?: boolean;
  hint?: string;
}

interface FieldLayoutProps extends FieldProps {
  align?: 'center';
  children: ReactNode;
}

/** A control with its label above and its error or hint beneath. Every field is built on it. */
export function Field({
  name,
  label,
  isOptional = false,
  hint,
  isLabelHidden = false,
  align,
  children,
}: FieldLayoutProps): ReactNode {
  const { activeField, firstInvalidField, getError, registerField } = useFormContext();
  const revealField = use(RevealFieldContext);
  const viewRef = useRef<View>(null);
  const error = getError(name);
  const isActive = activeField === name;
  const invalidation = firstInvalidField?.name === name ? firstInvalidField : null;

  useEffect(() => registerField(name), [name, registerField]);
  useEffect(() => {
    if (viewRef.current && isActive) return revealField?.(viewRef.current);
  }, [isActive, revealField]);
  useEffect(() => {
    if (!viewRef.current || !invalidation || !error) return;
    AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
    return revealField?.(viewRef.current);
  }, [invalidation, error, label, revealField]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" align={align}>
          {isOptional ? `${label} · optional` : label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="strongCaption" color="negative" align={align}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" align={align}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.label } });
