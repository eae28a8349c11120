import { startTransition } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Tone } from '@/themes/palettes';

import type { ButtonAction } from '../controls/Button';

const BRIEF_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export interface ToastContent {
  title: string;
  detail?: string;
  /** The default is `positive`. */
  tone?: Tone;
  /** Such as Undo. Pressing it also hides the toast. */
  action?: ButtonAction;
}

export function showToast(content: ToastContent): void {
  const needsAttention = content.action !== undefined || content.tone === 'negative';
  // The change that it reports is painted first.
  startTransition(() =>
    Toast.show({
      props: content,
      visibilityTime: needsAttention ? LONG_DURATION_MS : BRIEF_DURATION_MS,
      // Only a mounted ToastHost calls this, so nothing is spoken while the app is locked.
      onShow: () =>
        AccessibilityInfo.announceForAccessibility(`${content.title}. ${content.detail ?? ''}`),
    }),
  );
}

export function hideToast(): void {
  Toast.hide();
}
