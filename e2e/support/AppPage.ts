import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { positionCropBox } from './positionCropBox';
import samplePhotos from '../../dev/samples/titles/photos.json';
import type { Party, PartyRole } from '../../src/domain/deal/types';
import { TRANSLATIONS, type Language, type Translations } from '../../src/i18n';

type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

const HONDA_PHOTO = samplePhotos.find((photo) => photo.file === 'honda-accord-clear.jpg');
export const HONDA_PHOTO_PATH = `dev/samples/titles/${HONDA_PHOTO.file}`;

/** Uses the browser preview as a person would, by the names of its controls. */
export class AppPage {
  readonly t: Translations;

  constructor(
    readonly page: Page,
    language: Language = 'en',
  ) {
    this.t = TRANSLATIONS[language];
  }

  /** Screens below the current one stay in the document, hidden. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async setColorScheme(colorScheme: 'light' | 'dark') {
    await this.page.emulateMedia({ colorScheme });
    // The change event fires in the next frame, and React renders in the one after it.
    for (let frame = 0; frame < 3; frame++)
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
  }

  async expectText(text: string | RegExp) {
    await expect(this.getText(text)).toBeVisible();
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  /** Presses the first list row whose name contains `text`. */
  async pressRow(text: string) {
    await this.page.getByRole('button', { name: text }).first().click();
  }

  async fillField(label: string, text: string) {
    await this.getField(label).fill(text);
    await this.getField(label).blur();
  }

  async selectOption(label: string, value: string) {
    await this.page.getByRole('combobox', { name: new RegExp(`^${label}, `) }).selectOption(value);
  }

  async fillParty(role: PartyRole, party: Partial<Party>) {
    const { deal, form } = this.t;
    if (party.businessName) await this.pressButton(`${form.addBusiness}, ${deal.roles[role]}`);
    for (const [key, value] of Object.entries(party)) {
      const label = deal.partyField(deal.roles[role], deal.fields[key]);
      await (key === 'state' ? this.selectOption(label, value) : this.fillField(label, value));
    }
  }

  async chooseFile(buttonText: string, file: ChosenFile) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressRow(buttonText);
    await (await chooserPromise).setFiles(file);
  }

  /** The preview's share sheet is a download. */
  async shareFile(buttonName: string) {
    const downloadPromise = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    const download = await downloadPromise;
    return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** From an empty Home to Review, through real text recognition. */
  async scanHondaTitle() {
    await this.pressButton(this.t.home.scanTitle);
    await this.chooseFile(this.t.scan.choosePhoto, HONDA_PHOTO_PATH);
    await this.expectText(this.t.review.comparePhoto);
  }

  /** From an empty Home to an empty Review. */
  async skipScan() {
    await this.pressButton(this.t.home.scanTitle);
    await this.pressButton(this.t.scan.skipScan);
  }

  async selectHondaSignature() {
    await positionCropBox(this.page, HONDA_PHOTO, HONDA_PHOTO.signatureRect);
    await expect(
      this.page.getByRole('button', { name: this.t.signing.useSignature }),
    ).toBeEnabled();
  }

  async drawSignature() {
    const pad = this.page.getByTestId('signature-pad');
    await pad.hover();
    await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await pad.hover();
    const { x, y, width } = await pad.boundingBox();
    const pointCount = 48;
    for (let index = 0; index <= pointCount; index++) {
      const loopHeight = index < 14 || index > 34 ? 34 : 16;
      await this.page.mouse.move(
        x + 44 + ((width - 88) * index) / pointCount + 13 * Math.sin(index * 0.9),
        y + 112 - loopHeight + loopHeight * Math.cos(index * 0.9),
      );
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  async signOnPad(role: PartyRole) {
    await this.drawSignature();
    await this.pressButton(this.t.signing.accept);
    await this.expectSigned(role);
  }

  async expectSigned(role: PartyRole) {
    const name = `${this.t.signing.signAgain}, ${this.t.deal.roles[role]}`;
    await expect(this.page.getByRole('button', { name, exact: true })).toBeVisible();
  }
}
