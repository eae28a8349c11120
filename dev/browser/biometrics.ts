import type { Biometrics } from '@/device/biometrics';

import { showSystemPrompt } from './system/promptStore';

export const biometrics: Biometrics = {
  isAvailable: async () => true,
  async authenticate(promptMessage) {
    const isMatch = await showSystemPrompt({
      icon: 'fingerprint',
      title: promptMessage,
      message: 'A browser has no sensor, so choose the result of the scan.',
      acceptLabel: 'Match',
      declineLabel: 'No match',
    });
    return isMatch ? 'matched' : 'failed';
  },
};
