import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type { StoredData } from '@/store/persistence/storageFormat';

const DOUBLE_TAP_DISTANCE_PX = 40;
export const DOUBLE_TAP_INTERVAL_MS = 500;

type Name = string | RegExp;

/** Drives the browser preview through roles and labels. */
export class AppDriver {
  private previousTap = { x: NaN, y: NaN };

  constructor(readonly page: Page) {}

  /**
   * query holds the preview's parameters, such as "data=empty&storage=full". data replaces
   * the sample season; each photo id must start with a sample image's name, such as "chard-after".
   */
  async openApp(query = '', data?: Partial<StoredData>) {
    await this.page.addInitScript((previewData) => Object.assign(window, { previewData }), data);
    await this.page.goto(`/?${query}`);
  }

  /** Replaces stored values, or removes those that are null, and launches the app again. */
  async restartWithValues(valuesByKey: Record<string, string | null>) {
    await this.page.evaluate((entries) => {
      const { values } = window.previewServices.disk;
      for (const [key, value] of entries) {
        if (value === null) values.delete(key);
        else values.set(key, value);
      }
    }, Object.entries(valuesByKey));
    await this.page.reload();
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

  /** Waits if the app would take the tap for the second half of a double tap. */
  async tapControl(control: Locator) {
    await control.hover();
    const { x, y, width, height } = (await control.boundingBox())!;
    const position = { x: x + width / 2, y: y + height / 2 };
    const distance = Math.hypot(position.x - this.previousTap.x, position.y - this.previousTap.y);
    if (distance < DOUBLE_TAP_DISTANCE_PX) await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    this.previousTap = position;
    await control.click();
  }

  async pressButton(name: Name) {
    await this.tapControl(this.getButton(name));
  }

  async selectOption(name: Name) {
    await this.tapControl(this.getControl('radio', name));
  }

  async openTab(name: 'Records' | 'Stats' | 'Settings') {
    await this.tapControl(this.getControl('tab', name));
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
