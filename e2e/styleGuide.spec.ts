import { styleGuide } from '../src/i18n/en/styleGuide';
import { expect, test } from './support/fixtures';

const { summary, description, foods } = styleGuide.bock;

test.beforeEach(async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Explore');
});

test('summarizes a style in Explore', async ({ app }) => {
  await expect(app.getCategoryRow('Bock')).toContainText(summary);
});

test('describes a style above its list', async ({ app }) => {
  await app.getCategoryRow('Bock').click();

  await expect(app.getText(description)).toBeVisible();
});

test('describes the style and its foods on a detail', async ({ app }) => {
  await app.getCategoryRow('Bock').click();

  await app.openBeer('Winterbock');

  await expect(app.getHeading('About this style')).toBeVisible();
  await expect(app.getText(description)).toBeVisible();
  await expect(app.page.getByText(foods.first)).toBeVisible();
});
