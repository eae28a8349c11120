import { expect, type Page } from '@playwright/test';

import type { TestAccount } from '../../support/TestAccount';

/** One installation of the app: a browser context with its own storage and connection. */
export class BrowserPhone {
  private readonly isApiUrl = (url: URL) => url.origin === this.apiUrl;

  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** Opens the app, signs in through its screen, declines any lock offer, and waits for Home. */
  async signIn(account: TestAccount) {
    const declineButton = this.page.getByRole('button', { name: 'Not now' });
    const homeTab = this.page.getByRole('tab', { name: 'Home' });
    await this.page.goto('/');
    await this.submitCredentials(account);
    await expect(declineButton.or(homeTab).first()).toBeVisible();
    if (await homeTab.isHidden()) await declineButton.click();
    await expect(homeTab).toBeVisible();
  }

  async submitCredentials({ credentials }: TestAccount) {
    await this.fillField('Email', credentials.email);
    await this.fillField('Password', credentials.password);
    await this.pressButton('Sign in');
  }

  async fillField(label: string, text: string) {
    // The screens below the top of a stack stay in the page, hidden.
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Starts the app again with only what it had stored. Works offline. */
  async restartApp() {
    await this.page.goto('/');
  }

  /** Cuts off only the API, because an installed app keeps its files offline. */
  async goOffline() {
    await this.page.context().route(this.isApiUrl, (route) => route.abort('internetdisconnected'));
    await this.page.evaluate(() => dispatchEvent(new Event('offline')));
  }

  async goOnline() {
    await this.page.context().unroute(this.isApiUrl);
    await this.page.evaluate(() => dispatchEvent(new Event('online')));
  }

  /** react-native-web derives AppState from the page's visibility. */
  async setAppState(state: 'active' | 'background') {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      state === 'active' ? 'visible' : 'hidden',
    );
  }
}
