import type { AuthResponse } from '@fuel-fleet/domain/auth';
import { LOCALES, type Language } from '@fuel-fleet/domain/language';
import type { Browser, Locator, Page } from 'playwright-core';
import type { SwitchName } from '../../apps/mobile/dev/preview/switches.ts';
import { buildDemoEmail, DEMO_PASSWORD } from '../../apps/server/dev/seed/demo-data.ts';
import type { DemoDeployment } from './preview-environment.ts';

/** Logged in a browser only: RxDB's storage notice, each 4xx or 5xx response, and the missing native animations. */
const IGNORED_LOG_PATTERN = /RxDB Open Core|Failed to load resource|useNativeDriver/;

export interface PhoneOptions {
  language: Language;
  fontScale: number;
}

interface MatchOptions {
  /** Matches the whole text. By default a string matches any part of it, ignoring case. */
  exact?: boolean;
}

/** Drives the preview as a user would. */
export class PreviewPhone {
  readonly page: Page;
  /** The warnings and errors that the app logged. */
  readonly problems: string[] = [];
  private readonly deployment: DemoDeployment;
  private readonly options: PhoneOptions;

  constructor(page: Page, deployment: DemoDeployment, options: PhoneOptions) {
    this.page = page;
    this.deployment = deployment;
    this.options = options;
    page.on('pageerror', (error) => this.problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type()) && !IGNORED_LOG_PATTERN.test(message.text())) {
        this.problems.push(message.text());
      }
    });
  }

  /** Starts or restarts the app, with the stored session if there is one. */
  async launchApp(): Promise<void> {
    await this.page.goto(`${this.deployment.previewUrl}?fontScale=${this.options.fontScale}`);
  }

  async launchWithSession(session: AuthResponse): Promise<void> {
    await this.page.goto(new URL('/api/health', this.deployment.previewUrl).href);
    await this.page.evaluate((text) => sessionStorage.setItem('secure:session', text), JSON.stringify(session));
    await this.launchApp();
  }

  /** Signs in as a member of the demo fleet, and waits for the tabs. */
  async launchAs(fullName: string): Promise<void> {
    const payload = { email: buildDemoEmail(fullName), password: DEMO_PASSWORD };
    const response = await this.deployment.server.app.inject({ method: 'POST', url: '/auth/sign-in', payload });
    await this.launchWithSession(response.json());
    await this.page.getByRole('tablist').waitFor();
  }

  /** Signs up a broker whose fleet has no records, and waits for the tabs. */
  async launchAsNewBroker(): Promise<AuthResponse> {
    const payload = {
      email: 'rita@demo.example',
      fullName: 'Rita Novak',
      password: DEMO_PASSWORD,
      organisationName: 'Novak Fuels',
    };
    const response = await this.deployment.server.app.inject({ method: 'POST', url: '/auth/sign-up', payload });
    await this.launchWithSession(response.json());
    await this.page.getByRole('tablist').waitFor();
    return response.json();
  }

  async setSwitch(name: SwitchName, isOn: boolean): Promise<void> {
    await this.page.evaluate(
      ({ key, value }) => {
        sessionStorage.setItem(key, value);
        window.dispatchEvent(new StorageEvent('storage'));
      },
      { key: `switch:${name}`, value: String(isOn) },
    );
  }

  /** Presses the first visible button whose name matches `name`. */
  pressButton(name: string | RegExp, options: MatchOptions = {}): Promise<void> {
    return this.page
      .getByRole('button', { name, ...options })
      .first()
      .click();
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
  }

  fillField(label: string, text: string): Promise<void> {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  locateText(text: string | RegExp, options: MatchOptions = {}): Locator {
    return this.page.getByText(text, options).filter({ visible: true }).first();
  }

  waitForText(text: string | RegExp, options: MatchOptions = {}): Promise<void> {
    return this.locateText(text, options).waitFor();
  }
}

export async function openPreviewPhone(
  browser: Browser,
  deployment: DemoDeployment,
  options: PhoneOptions = { language: 'en', fontScale: 1 },
): Promise<PreviewPhone> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: LOCALES[options.language],
  });
  return new PreviewPhone(page, deployment, options);
}
