import { MemoryNotifier } from '../MemoryNotifier';
import { showSystemPrompt } from './system/promptStore';

const PERMISSION_KEY = 'notification-permission';
const POLL_INTERVAL_MS = 1000;

async function promptForPermission(): Promise<void> {
  const isAllowed = await showSystemPrompt({
    icon: 'bell-ring',
    title: 'Allow Waypurse to send notifications?',
    message: 'They appear at the top of this page.',
    acceptLabel: 'Allow',
    declineLabel: "Don't allow",
  });
  localStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
}

class BrowserNotifier extends MemoryNotifier {
  async hasPermission(): Promise<boolean> {
    return localStorage.getItem(PERMISSION_KEY) === 'granted';
  }

  /** Asks only once, as iOS does. */
  async requestPermission(): Promise<boolean> {
    if (localStorage.getItem(PERMISSION_KEY) === null) await promptForPermission();
    return this.hasPermission();
  }

  openSettings(): Promise<void> {
    return promptForPermission();
  }
}

export const notifier = new BrowserNotifier();

setInterval(() => notifier.deliverDueNotifications(), POLL_INTERVAL_MS);
