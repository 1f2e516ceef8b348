/** @jest-environment node */
import plist from 'plist';

import {
  APP_VERSION,
  FONT_FILE_NAMES,
  readBytes,
  readText,
} from './projectFiles';

const ASSET_CATALOG = 'ios/Hopshelf/Images.xcassets';

function readPlist(fileName: string) {
  return plist.parse(readText(`ios/Hopshelf/${fileName}`)) as Record<
    string,
    unknown
  >;
}

const info = readPlist('Info.plist');
const privacyManifest = readPlist('PrivacyInfo.xcprivacy');
const appDelegate = readText('ios/Hopshelf/AppDelegate.swift');
const xcodeProject = readText('ios/Hopshelf.xcodeproj/project.pbxproj');

function getBuildSetting(configuration: 'Debug' | 'Release', name: string) {
  const pattern = new RegExp(
    `/\\* ${configuration} \\*/ = \\{[^}]*\\s${name} = "?([^";]*)"?;`,
  );
  return xcodeProject.match(pattern)?.[1];
}

function isBundledResource(fileName: string): boolean {
  return xcodeProject.includes(`/* ${fileName} in Resources */,`);
}

function formatHexColor(components: Record<string, string>): string {
  const channels = [components.red, components.green, components.blue];
  const bytes = channels.map(channel => Math.round(Number(channel) * 255));
  return `#${Buffer.from(bytes).toString('hex').toUpperCase()}`;
}

describe('iOS identity', () => {
  test('is named Hopshelf', () => {
    expect(info.CFBundleDisplayName).toBe('Hopshelf');
  });

  test('has the bundle identifier app.hopshelf', () => {
    expect(getBuildSetting('Release', 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(
      'app.hopshelf',
    );
  });

  test('has the version of package.json', () => {
    expect(info.CFBundleShortVersionString).toBe('$(MARKETING_VERSION)');
    expect(getBuildSetting('Release', 'MARKETING_VERSION')).toBe(APP_VERSION);
  });

  test('has the opaque 1024 px icon that the App Store requires', () => {
    const rgbWithoutAlpha = 2;
    const png = readBytes(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`);
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png.readUInt8(25),
    };

    expect(header).toEqual({
      width: 1024,
      height: 1024,
      colorType: rgbWithoutAlpha,
    });
  });

  test('locks phones to portrait', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('declares English, French and Spanish', () => {
    expect(info.CFBundleLocalizations).toEqual(['en', 'fr', 'es']);
  });

  test.each(FONT_FILE_NAMES)('links %s', fileName => {
    expect(info.UIAppFonts).toContain(fileName);
    expect(isBundledResource(fileName)).toBe(true);
  });

  test('supports iPhone and iPad', () => {
    expect(getBuildSetting('Release', 'TARGETED_DEVICE_FAMILY')).toBe('1,2');
  });
});

describe('iOS window', () => {
  test('launches with the splash screen storyboard', () => {
    expect(info.UILaunchStoryboardName).toBe('SplashScreen');
    expect(isBundledResource('SplashScreen.storyboard')).toBe(true);
  });

  test('has a light and a dark splash screen background', () => {
    const [light, dark] = JSON.parse(
      readText(
        `${ASSET_CATALOG}/SplashScreenBackground.colorset/Contents.json`,
      ),
    ).colors;

    expect(formatHexColor(light.color.components)).toBe('#FBF6EC');
    expect(formatHexColor(dark.color.components)).toBe('#15110C');
  });

  test('follows the system color scheme', () => {
    expect(info.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('adopts the scene life cycle', () => {
    expect(info.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      'EXExpoAppSceneDelegate',
    );
  });
});

describe('iOS privacy', () => {
  test('has no usage descriptions', () => {
    expect(
      Object.keys(info).filter(key => key.includes('UsageDescription')),
    ).toEqual([]);
  });

  test('bundles the privacy manifest', () => {
    expect(isBundledResource('PrivacyInfo.xcprivacy')).toBe(true);
  });

  test('declares no tracking', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test('declares no collected data', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toEqual([]);
  });

  test('excludes AsyncStorage from backup', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('disables the URL cache', () => {
    expect(appDelegate).toContain(
      'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0,',
    );
  });

  test('empties the default URL cache before replacing it', () => {
    expect(appDelegate).toMatch(
      /URLCache\.shared\.removeAllCachedResponses\(\)[^]+URLCache\.shared = /,
    );
  });

  test('rejects cookies', () => {
    expect(appDelegate).toContain(
      'HTTPCookieStorage.shared.cookieAcceptPolicy = .never',
    );
  });

  test('forbids cleartext traffic', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});

describe('iOS build', () => {
  test.each([
    ['Debug', 'Hopshelf/Info-Debug.plist'],
    ['Release', 'Hopshelf/Info.plist'],
  ] as const)('builds %s with %s', (configuration, expectedPath) => {
    expect(getBuildSetting(configuration, 'INFOPLIST_FILE')).toBe(expectedPath);
  });

  test('differs in Debug only by allowing local networking for Metro', () => {
    expect(readPlist('Info-Debug.plist')).toEqual({
      ...info,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    });
  });

  test('leaves the signing team to the build command', () => {
    expect(xcodeProject).not.toContain('DEVELOPMENT_TEAM');
  });
});
