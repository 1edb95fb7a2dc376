import { expect, type Page } from '@playwright/test';

import { getServerTime, type Login } from './api';

type Name = string | RegExp;

/** One phone running the app. It finds controls by role and name, as assistive technology does. */
export class Phone {
  readonly uncaughtErrors: Error[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.uncaughtErrors.push(error));
  }

  async startApp() {
    await this.page.clock.setSystemTime(await getServerTime());
    await this.page.goto('/');
  }

  /** Kills and reopens the app. Its bundle loads without a network, as an installed one does. */
  async restartApp() {
    const isBundleFile = (url: URL) => !url.pathname.startsWith('/api/');
    await this.page.route(isBundleFile, async route =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.reload();
  }

  async submitSignIn({ email, password }: Login) {
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.tapButton('Sign in');
  }

  /** Signs in and waits on Home for the first sync. */
  async signIn(login: Login) {
    await this.submitSignIn(login);
    await expect(this.getButton(/^\d+ Open$/)).toBeVisible();
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name) {
    return this.getControl('button', name);
  }

  getField(name: Name) {
    return this.getControl('textbox', name);
  }

  getSheet(title: Name) {
    return this.getControl('dialog', title);
  }

  /** Leaves out the screens lower in the stack, which stay in the document. */
  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  tapButton(name: Name) {
    return this.getButton(name).click();
  }

  openMenuEntry(name: string) {
    return this.getControl('menuitem', name).click();
  }

  /** Opens the picker of the field `label` and chooses the option that contains `optionText`. */
  async chooseOption(label: string, optionText: Name) {
    await this.tapButton(new RegExp(`^${label}:`));
    await this.getSheet(label).getByRole('radio', { name: optionText }).click();
    await expect(this.getSheet(label)).toBeHidden();
  }

  /** `value` is `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`. */
  async chooseDate(label: string, value: string) {
    await this.tapButton(new RegExp(`^${label}:`));
    await this.page.getByLabel('Picked date').fill(value);
    await this.tapButton('Confirm');
  }
}
