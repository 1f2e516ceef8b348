import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

/** Finds elements of the current screen. A string must match a whole name. */
export class ScreenLocators {
  constructor(readonly page: Page) {}

  getByRole(role: Parameters<Page['getByRole']>[0], name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name?: Name): Locator {
    return this.getByRole('button', name);
  }

  getHeading(name: Name): Locator {
    return this.getByRole('heading', name);
  }

  getRadio(name: Name): Locator {
    return this.getByRole('radio', name);
  }

  getField(name: Name): Locator {
    return this.getByRole('textbox', name);
  }

  getText(text: Name): Locator {
    // An inactive tab stays laid out behind the current one.
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** A segment of a segmented control, whatever count follows its label. */
  getSegment(label: string): Locator {
    return this.getByRole('radio').filter({ hasText: label });
  }

  getCard(name: string): Locator {
    return this.cards.filter({ hasText: name });
  }

  getCategoryRow(name: string): Locator {
    return this.getButton().filter({ has: this.getText(name) });
  }

  /** Its accessible name has the beer's name, status, quantity and date. */
  getStockRow(name: string): Locator {
    return this.stockRows.getByRole('button').filter({ hasText: name });
  }

  /** Only the mounted rows: the list is virtualized. */
  get stockRows(): Locator {
    return this.page.getByTestId('stock-row');
  }

  /** Only the mounted cards: the grid is virtualized. */
  get cards(): Locator {
    return this.getButton().and(this.page.getByTestId('beer-card'));
  }

  get ratingSlider(): Locator {
    return this.getByRole('slider');
  }

  get dialog(): Locator {
    return this.getByRole('dialog');
  }

  get toast(): Locator {
    return this.getByRole('alert');
  }
}
