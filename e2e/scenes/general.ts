import { scrollToCenter } from '../support/gestures';
import type { Scene, Scenes } from './scene';

const openSettings: Scene = async app => {
  await app.launchPreview();
  await app.openTab('Settings');
  return app.getHeading(app.t('tabs.Settings'));
};

export const generalScenes: Scenes = {
  'age-notice': async app => {
    await app.launchPreview({ isFirstLaunch: true });
    return app.getText(app.t('ageNotice.notice'));
  },
  settings: openSettings,
  'settings-theme-and-language': async app => {
    await openSettings(app);
    return scrollToCenter(app.getRadio('English'));
  },
  'settings-storage': async app => {
    await openSettings(app);
    return scrollToCenter(app.getText(app.t('settings.clearCache')));
  },
  'settings-about': async app => {
    await openSettings(app);
    return scrollToCenter(app.getText(app.t('about.versionTitle')));
  },
  'settings-clear-cache': async app => {
    await app.launchPreview();
    await app.openClearCacheDialog();
    return app.dialog;
  },
  'render-error': async app => {
    app.allowError(/Injected render error/);
    // Every card formats a number while it renders.
    await app.page.addInitScript(() => {
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
        value: () => {
          throw new Error('Injected render error');
        },
      });
    });
    await app.launchPreview();
    return app.getHeading(app.t('renderError.title'));
  },
};
