import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type AppStateStatus, DeviceEventEmitter } from 'react-native';

import { App } from '../../../app/App';
import type { TestAccount } from '../../support/TestAccount';
import type { NetworkLink } from './NetworkLink';
import type { TestDevice } from './testDevice';

/** One installation of the real App. Query it through Testing Library's `screen`. */
export class TestPhone {
  private app: ReturnType<typeof render> | null = null;

  constructor(
    readonly device: TestDevice,
    private readonly link: NetworkLink,
  ) {}

  /** Starts the app with only what the device has stored, closing it first if it is running. */
  launchApp() {
    this.closeApp();
    this.setAppState('active');
    this.app = render(<App device={this.device} />);
  }

  closeApp() {
    this.app?.unmount();
    this.app = null;
  }

  /** Opens the app, signs in through its screen, declines any lock offer, and waits for Home. */
  async signIn(account: TestAccount) {
    this.launchApp();
    await this.submitCredentials(account);
    await screen.findByRole(/^(button|tab)$/, { name: /^(Not now|Home)$/ });
    if (screen.queryByRole('button', { name: 'Not now' })) await this.pressButton('Not now');
    await screen.findByRole('tab', { name: 'Home' });
  }

  async submitCredentials({ credentials }: TestAccount) {
    await this.fillField('Email', credentials.email);
    await this.fillField('Password', credentials.password);
    await this.pressButton('Sign in');
  }

  async fillField(label: string, text: string) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }

  async pressButton(name: string | RegExp) {
    fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  }

  async openTab(name: string) {
    fireEvent.press(await screen.findByRole('tab', { name }));
  }

  goOffline() {
    this.setConnected(false);
  }

  /** The phone still has a network. */
  disconnectServer() {
    this.link.setConnected(false);
  }

  goOnline() {
    this.setConnected(true);
  }

  setAppState(state: AppStateStatus) {
    act(() => DeviceEventEmitter.emit('appStateDidChange', { app_state: state }));
  }

  private setConnected(isConnected: boolean) {
    this.link.setConnected(isConnected);
    act(() => this.device.connectivity.emitChange(isConnected));
  }
}
