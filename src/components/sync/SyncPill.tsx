import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { type SyncStatus, useSyncStatus } from '@/data/sync';
import { opacity, size } from '@/themes/tokens';

import { Badge, type BadgeProps } from '../Badge';
import { showToast } from '../feedback/toast';
import { useDelayedFlag } from '../useDelayedFlag';

/** A usual save syncs sooner than this, so the pill does not flash after each one. */
const SLOW_SYNC_MS = 1000;

const FAILURE_MESSAGES: Record<NonNullable<SyncStatus['failure']>, string> = {
  offline: 'Your changes are saved on this phone, and will sync when you’re back online.',
  server: 'The server has a problem. Your changes are saved on this phone.',
  storage: 'This phone couldn’t store the latest changes. Check that it has free space.',
};

function describeStatus(
  { failure, notSavedCount }: SyncStatus,
  isSlow: boolean,
): BadgeProps | null {
  if (notSavedCount > 0) {
    return { label: `${notSavedCount} not saved`, tone: 'negative', icon: 'cloud-alert' };
  }
  if (failure) {
    const label = failure === 'offline' ? 'Offline' : 'Not synced';
    return { label, tone: 'warning', icon: 'cloud-off-outline' };
  }
  return isSlow ? { label: 'Syncing', tone: 'positive', icon: 'sync' } : null;
}

/** The state of sync. It is absent when all is well. */
export function SyncPill(): ReactNode {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const badge = describeStatus(status, useDelayedFlag(status.pendingCount > 0, SLOW_SYNC_MS));
  if (!badge) return null;

  const handlePress = (): void => {
    if (status.notSavedCount > 0) return navigation.navigate('NotSaved');
    if (status.failure) {
      showToast({ tone: 'warning', title: badge.label, detail: FAILURE_MESSAGES[status.failure] });
    }
    void status.requestSync();
  };

  return (
    <Pressable
      role="button"
      aria-label={badge.label}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Badge {...badge} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: size.touchTarget },
  pressed: { opacity: opacity.pressed },
});
