import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getStoragePrefix } from '../../dev/prefixedStorage';
import type { PreviewOptions } from '../../dev/previewOptions';
import {
  createProviderDatabase,
  type ProviderBeer,
} from '../../dev/provider/providerDatabase';
import {
  type Interceptor,
  type ProviderServer,
  startProviderServer,
} from '../../dev/provider/providerServer';
import { createI18n } from '../../src/i18n/createI18n';
import type { TabRoutes } from '../../src/navigation/routes';
import { SAMPLE_BEERS } from './beers';
import { serveImages } from './images';
import { ScreenLocators } from './ScreenLocators';
import { buildSettings, type StoredData } from './storedData';

type UrlParameters = Partial<PreviewOptions> & { width?: 'full' };

type DeviceState = { isFirstLaunch?: boolean; storedData?: StoredData };

type ProviderOptions = DeviceState & {
  beers?: ProviderBeer[];
  intercept?: Interceptor;
};

/** Operates the preview as a user would, in the browser's language. */
export class AppDriver extends ScreenLocators {
  readonly t: TFunction;
  private readonly allowedErrors: RegExp[] = [];
  private provider?: ProviderServer;

  constructor(
    page: Page,
    locale = 'en',
    private readonly fontScale?: number,
  ) {
    super(page);
    this.t = createI18n(locale).t;
  }

  /** Starts with only `storedData` and, by default, `buildSettings()`. */
  async launchPreview({
    isFirstLaunch = false,
    storedData,
    ...parameters
  }: DeviceState & UrlParameters = {}): Promise<void> {
    const items = {
      ...(!isFirstLaunch && buildSettings()),
      ...storedData,
    };
    const prefix = getStoragePrefix(parameters.catalogUrl);
    const entries = Object.entries(items).map(([key, value]) => [
      prefix + key,
      value,
    ]);
    // Written from this page: Playwright's storage state is written from
    // another, and the app can start before all of 1,000 keys have arrived.
    await this.page.route('/blank', route =>
      route.fulfill({ contentType: 'text/html' }),
    );
    await this.page.goto('/blank');
    await this.page.evaluate(values => {
      localStorage.clear();
      Object.assign(localStorage, values);
    }, Object.fromEntries(entries));
    await serveImages(this.page);
    await this.relaunchPreview(parameters);
  }

  async launchOnStock(storedData?: StoredData): Promise<void> {
    await this.launchPreview({ storedData });
    await this.openTab('Stock');
  }

  /** Keeps the stored data. */
  async relaunchPreview(parameters: UrlParameters = {}): Promise<void> {
    const query = new URLSearchParams(
      Object.entries(parameters).map(([name, value]) => [name, String(value)]),
    );
    if (this.fontScale) query.set('fontScale', String(this.fontScale));
    await this.page.goto(`/?${query}`);
  }

  /** Launches on the real adapter, against json-server on loopback. */
  async launchWithProvider({
    beers = SAMPLE_BEERS,
    intercept,
    ...deviceState
  }: ProviderOptions = {}): Promise<ProviderServer> {
    const database = createProviderDatabase(beers);
    this.provider = await startProviderServer(database, intercept);
    await this.launchPreview({ catalogUrl: this.provider.url, ...deviceState });
    return this.provider;
  }

  async stopProvider(): Promise<void> {
    await this.provider?.stopServer();
  }

  allowError(pattern: RegExp): void {
    this.allowedErrors.push(pattern);
  }

  isErrorAllowed(message: string): boolean {
    return this.allowedErrors.some(pattern => pattern.test(message));
  }

  async setOffline(isOffline: boolean): Promise<void> {
    // Chromium logs each image that it cannot load.
    this.allowError(/ERR_INTERNET_DISCONNECTED/);
    await this.page.context().setOffline(isOffline);
  }

  async openTab(name: keyof TabRoutes): Promise<void> {
    await this.getByRole('tab', this.t(`tabs.${name}`)).click();
  }

  async openBeer(name: string): Promise<void> {
    await this.getCard(name).click();
    await expect(this.getHeading(name)).toBeVisible();
  }

  async goBack(): Promise<void> {
    await this.getButton(this.t('common.back')).click();
  }

  async searchBeers(text: string): Promise<void> {
    await this.getByRole('searchbox', this.t('catalog.search')).fill(text);
  }

  async searchStock(text: string): Promise<void> {
    await this.getByRole('searchbox', this.t('stock.search')).fill(text);
  }

  /** Sets the DateField named `label` to `date`, given as `YYYY-MM-DD`. */
  async pickDate(label: string, date: string): Promise<void> {
    const calendar = this.page.getByLabel('Calendar', { exact: true });
    await this.getButton(new RegExp(`^${label}, `)).click();
    await calendar.fill(date);
    await this.getButton(this.t('dateField.confirm')).click();
    await expect(calendar).toBeHidden();
  }

  async rateBeer(starCount: number): Promise<void> {
    await this.ratingSlider.getByTestId(`star-${starCount}`).click();
  }

  async openNoteForm(): Promise<void> {
    await this.getText(this.t('notes.add')).click();
  }

  async decrementBeer(name: string): Promise<void> {
    await this.getButton(this.t('stock.decrementBeer', { name })).click();
  }

  async openRowMenu(name: string): Promise<void> {
    await this.getButton(this.t('stock.moreActions', { name })).click();
  }

  async runRowAction(
    name: string,
    action: 'markEmpty' | 'refill' | 'remove',
  ): Promise<void> {
    await this.openRowMenu(name);
    await this.getByRole('menuitem', this.t(`stock.${action}`)).click();
  }

  async openClearCacheDialog(): Promise<void> {
    await this.openTab('Settings');
    await this.getText(this.t('settings.clearCache')).click();
  }

  async clearCache(): Promise<void> {
    await this.openClearCacheDialog();
    await this.getButton(this.t('settings.clearConfirm')).click();
    await expect(this.toast).toHaveText(this.t('settings.cacheCleared'));
  }

  /** The accessible names of the mounted cards. */
  getCardLabels(): Promise<string[]> {
    return this.cards.evaluateAll(cards =>
      cards.map(card => card.ariaLabel ?? ''),
    );
  }

  async getCardNames(): Promise<string[]> {
    return (await this.getCardLabels()).map(getNameFromLabel);
  }

  /** Scrolls until `cardCount` cards were mounted, and returns their labels. */
  async scrollThroughCards(
    cardCount: number,
    previousLabels: string[] = [],
  ): Promise<string[]> {
    const labels = [...previousLabels];
    const scrollOneStep = async () => {
      const mountedLabels = await this.cards.evaluateAll(cards => {
        cards.at(-1)?.scrollIntoView();
        return cards.map(card => card.ariaLabel ?? '');
      });
      const firstNewIndex = mountedLabels.indexOf(labels.at(-1) ?? '') + 1;
      return labels.push(...mountedLabels.slice(firstNewIndex));
    };
    await expect
      .poll(scrollOneStep, { intervals: [100] })
      .toBeGreaterThanOrEqual(cardCount);
    return labels;
  }

  /** Resolves once the document has stopped changing. */
  async waitForStableScreen(): Promise<void> {
    let previousHtml = '';
    const isUnchanged = async () => {
      const html = await this.page.content();
      const isSame = html === previousHtml;
      previousHtml = html;
      return isSame;
    };
    await expect.poll(isUnchanged, { intervals: [200] }).toBe(true);
  }
}

/** A card's label starts with the beer's name. */
export function getNameFromLabel(label: string): string {
  return label.slice(0, label.indexOf(', '));
}
