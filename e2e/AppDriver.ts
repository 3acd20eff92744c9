import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

/** Drives the browser preview through roles and labels. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** query holds the preview's parameters, such as "data=empty&storage=full". */
  async openApp(query = '') {
    await this.page.goto(`/?${query}`);
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).first();
  }

  getButton(name: Name) {
    return this.getControl('button', name);
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  async pressButton(name: Name) {
    await this.getButton(name).click();
  }

  async selectOption(name: Name) {
    await this.getControl('radio', name).click();
  }

  async openTab(name: 'Records' | 'Stats' | 'Settings') {
    await this.getControl('tab', name).click();
  }

  async enterText(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  async pickDateTime(label: string, text: string) {
    const chipName = new RegExp(`^${label},`);
    await this.pressButton(chipName);
    await this.enterText(`${label} picker`, text);
    await this.pressButton(chipName);
  }

  async fillNewSession(plot = 'Bed 3', weedType = 'Bindweed') {
    await this.pressButton('New session');
    await this.enterText('Plot', plot);
    await this.enterText('Weed type', weedType);
  }

  async chooseFile(buttonName: Name, buffer: Buffer) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer });
  }

  async downloadFile(buttonName: Name) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    return readFile(await download.path());
  }

  /** Drags from the centre of target. A negative distance is to the left. */
  async dragHorizontally(target: Locator, distance: number) {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }
}
