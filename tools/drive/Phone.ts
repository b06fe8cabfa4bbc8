import type { Download, Locator, Page } from 'playwright-core';

export const PHONE_SIZE = { width: 390, height: 844 };
const DRAG_STEPS = 12;

/** Drives the preview by accessible name, as a user would, and counts the effort. */
export class Phone {
  taps = 0;
  typed = 0;

  constructor(readonly page: Page) {}

  /** An open sheet or dialog hides the screen behind it. */
  private get front(): Locator {
    return this.page.locator('dialog[open], [aria-modal=true], #root').last();
  }

  button(name: string | RegExp): Locator {
    return this.front.getByRole('button', { name, exact: true });
  }

  field(name: string): Locator {
    return this.front.getByRole('textbox', { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.front.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tap(name: string | RegExp, times = 1): Promise<void> {
    for (let count = 0; count < times; count++) {
      await this.button(name).first().click();
      this.taps++;
    }
  }

  async tab(name: 'Quotes' | 'New Quote' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
    this.taps++;
  }

  /** Puts a finger on the middle of the target, moves it this far and lifts it. */
  async drag(
    target: Locator,
    { right = 0, down = 0 }: { right?: number; down?: number },
  ): Promise<void> {
    const { x = NaN, y = NaN, width = 0, height = 0 } = (await target.boundingBox()) ?? {};
    const devTools = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= DRAG_STEPS; step++) {
      const share = step / DRAG_STEPS;
      await devTools.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: x + width / 2 + right * share, y: y + height / 2 + down * share }],
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(fields)) {
      await this.field(name).first().fill(text);
      this.taps++;
      this.typed += text.length;
    }
  }

  async setUp(fields: Record<string, string> = {}): Promise<void> {
    await this.fill({
      'Company name': 'Brightline Electric',
      'License number': 'EC-104477',
      ...fields,
    });
    await this.tap('Save');
    await this.text('No quotes yet').waitFor();
  }

  /** From any tab to the Rooms screen. Entering the customer is not counted as effort. */
  async startQuote(customer: string, fields: Record<string, string> = {}): Promise<void> {
    await this.tab('New Quote');
    const { taps, typed } = this;
    await this.fill({ 'Customer name': customer, ...fields });
    Object.assign(this, { taps, typed });
    await this.tap('Next');
  }

  /** A list draws its later rows only as they come near. */
  private async scrollTo(row: Locator): Promise<void> {
    for (let tries = 0; tries < 50 && (await row.count()) === 0; tries++) {
      await this.page.mouse.move(PHONE_SIZE.width / 2, PHONE_SIZE.height / 2);
      await this.page.mouse.wheel(0, 200);
      await this.page.waitForTimeout(100);
    }
  }

  async addRoom(preset: string, quantities: Record<string, number> = {}): Promise<void> {
    await this.tap('Add room');
    await this.tap(preset);
    await this.field('Search features').waitFor();
    for (const [feature, quantity] of Object.entries(quantities)) {
      await this.scrollTo(this.button(`Increase ${feature}`));
      await this.tap(`Increase ${feature}`, quantity);
    }
  }

  /** From Rooms or a room to the saved quote's own screen. */
  async save(): Promise<void> {
    await this.tap('Review');
    await this.tap('Save as Pending');
    await this.button('Mark Accepted').waitFor();
  }

  async pickLogo(file: { name: string; mimeType: string; buffer: Buffer }): Promise<void> {
    const choosing = this.page.waitForEvent('filechooser');
    await this.tap(/^(Choose|Replace) logo$/);
    await (await choosing).setFiles(file);
  }

  /** Taps a button that opens the share sheet or the composer, sends, and gives the file. */
  async send(button: string): Promise<Download> {
    await this.tap(button);
    const downloading = this.page.waitForEvent('download');
    await this.tap('Send');
    return downloading;
  }
}
