import type { BiometricResult, Biometrics } from '@/device/biometrics';

/** A prompt stays open until the test calls `answerPrompt`. */
export class TestBiometrics implements Biometrics {
  isEnrolled = true;
  private resolvePrompt: ((result: BiometricResult) => void) | null = null;

  get isPromptOpen() {
    return this.resolvePrompt !== null;
  }

  async isAvailable() {
    return this.isEnrolled;
  }

  authenticate() {
    return new Promise<BiometricResult>((resolve) => {
      this.resolvePrompt = resolve;
    });
  }

  answerPrompt(result: BiometricResult) {
    if (!this.resolvePrompt) throw new Error(`No prompt is open for result "${result}"`);
    this.resolvePrompt(result);
    this.resolvePrompt = null;
  }
}
