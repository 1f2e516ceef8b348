/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import {
  APP_VERSION,
  FONT_FILE_NAMES,
  PROJECT_ROOT,
  readBytes,
  readText,
} from './projectFiles';

type XmlElement = Record<string, string>;

const MAIN_DIRECTORY = 'android/app/src/main';
const REPEATED_TAGS = ['uses-permission', 'color', 'string', 'style', 'item'];

const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  removeNSPrefix: true,
  isArray: tagName => REPEATED_TAGS.includes(tagName),
});

function readXml(relativePath: string) {
  return xmlParser.parse(readText(relativePath));
}

function readResource(resourcePath: string) {
  return readXml(`${MAIN_DIRECTORY}/res/${resourcePath}`);
}

function findValue(elements: XmlElement[], name: string) {
  return elements.find(element => element.name === name)?.['#text'];
}

function runAutolinking(command: string) {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/autolinking'),
      command,
      '--platform=android',
      '--json',
    ],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

function listLibraryDirectories(): string[] {
  const expoModules: { projects: { sourceDir: string }[] }[] =
    runAutolinking('resolve').modules;
  const reactNativeModules: {
    platforms: { android: { sourceDir: string } };
  }[] = Object.values(runAutolinking('react-native-config').dependencies);
  return [
    ...expoModules.flatMap(library => library.projects),
    ...reactNativeModules.map(library => library.platforms.android),
  ].map(project => project.sourceDir);
}

/** Applies the manifest merger's rule for permissions to the app and its autolinked libraries. */
function listMergedPermissions(): string[] {
  const permissions: XmlElement[] = [
    path.join(PROJECT_ROOT, 'android/app'),
    ...listLibraryDirectories(),
  ]
    .map(directory => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(manifestPath => fs.existsSync(manifestPath))
    .flatMap(
      manifestPath => readXml(manifestPath).manifest['uses-permission'] ?? [],
    );
  const removedNames = permissions
    .filter(({ node }) => node === 'remove')
    .map(({ name }) => name);
  const names = new Set(permissions.map(({ name }) => String(name)));
  return [...names].filter(name => !removedNames.includes(name)).sort();
}

const { application } = readXml(
  `${MAIN_DIRECTORY}/AndroidManifest.xml`,
).manifest;
const strings = readResource('values/strings.xml').resources.string;
const buildScript = readText('android/app/build.gradle');
const gradleProperties = readText('android/gradle.properties').split(/\r?\n/);

describe('Android identity', () => {
  test('is named Hopshelf', () => {
    expect(application.label).toBe('@string/app_name');
    expect(findValue(strings, 'app_name')).toBe('Hopshelf');
  });

  test('has the application id app.hopshelf', () => {
    expect(buildScript).toContain('applicationId "app.hopshelf"');
  });

  test('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${APP_VERSION}"`);
  });

  test.each(['foreground', 'monochrome'])(
    'has an adaptive icon with a %s layer',
    layer => {
      const icon = readResource('mipmap-anydpi-v26/ic_launcher.xml')[
        'adaptive-icon'
      ];

      expect(icon[layer].drawable).toBe(`@drawable/ic_launcher_${layer}`);
      expect(readResource(`drawable/ic_launcher_${layer}.xml`)).toHaveProperty(
        'vector',
      );
    },
  );

  test('locks phones to portrait', () => {
    expect(application.activity.screenOrientation).toBe('portrait');
  });

  test('declares English, French and Spanish', () => {
    expect(application.localeConfig).toBe('@xml/locale_config');
    expect(
      readResource('xml/locale_config.xml')['locale-config'].locale,
    ).toEqual([{ name: 'en' }, { name: 'fr' }, { name: 'es' }]);
  });

  test.each(FONT_FILE_NAMES)('bundles an exact copy of %s', fileName => {
    const copy = readBytes(`${MAIN_DIRECTORY}/assets/fonts/${fileName}`);

    expect(copy.equals(readBytes(`assets/fonts/${fileName}`))).toBe(true);
  });
});

describe('Android window', () => {
  test('launches with the splash screen theme on the background color', () => {
    const theme = readResource('values/styles.xml').resources.style.find(
      (style: XmlElement) =>
        `@style/${style.name}` === application.activity.theme,
    );

    expect(findValue(theme.item, 'windowSplashScreenBackground')).toBe(
      '@color/background',
    );
  });

  test.each([
    ['values', '#FBF6EC'],
    ['values-night', '#15110C'],
  ])('sets the background color in %s to %s', (directory, expectedColor) => {
    const colors = readResource(`${directory}/colors.xml`).resources.color;

    expect(findValue(colors, 'background')).toBe(expectedColor);
  });

  test('lets JavaScript control when the splash screen hides', () => {
    expect(
      readText(`${MAIN_DIRECTORY}/java/app/hopshelf/MainActivity.kt`),
    ).toContain('SplashScreenManager.registerOnActivity(this)');
  });

  test('follows the system color scheme', () => {
    expect(findValue(strings, 'expo_system_ui_user_interface_style')).toBe(
      'automatic',
    );
  });

  test('draws edge-to-edge', () => {
    expect(gradleProperties).toContain('edgeToEdgeEnabled=true');
  });

  test('uses the soft input mode that the keyboard controller requires', () => {
    expect(application.activity.windowSoftInputMode).toBe('adjustResize');
  });

  test.each([
    'fontScale',
    'fontWeightAdjustment',
    'locale',
    'layoutDirection',
    'uiMode',
  ])('keeps the activity when %s changes', change => {
    expect(application.activity.configChanges.split('|')).toContain(change);
  });

  test('routes Back to BackHandler', () => {
    expect(application.enableOnBackInvokedCallback).toBe('false');
  });
});

describe('Android privacy', () => {
  test('requests only the network and vibration permissions, libraries included', () => {
    expect(listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('disables backup', () => {
    expect(application.allowBackup).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes all app data from %s',
    section => {
      const rules = readResource('xml/data_extraction_rules.xml')[
        'data-extraction-rules'
      ];

      expect(application.dataExtractionRules).toBe(
        '@xml/data_extraction_rules',
      );
      expect(rules[section]).toEqual({
        exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
          domain => ({ domain, path: '.' }),
        ),
      });
    },
  );

  test('installs the HTTP client without a disk cache before React Native loads', () => {
    expect(
      readText(`${MAIN_DIRECTORY}/java/app/hopshelf/MainApplication.kt`),
    ).toMatch(
      /setOkHttpClientFactory \{\s+OkHttpClientProvider\.createClientBuilder\(\)\.build\(\)\s+\}\s+loadReactNative/,
    );
  });

  test('forbids cleartext traffic', () => {
    expect(application.usesCleartextTraffic).toBe('false');
  });
});

describe('Android build', () => {
  test.each([
    'releaseKeystorePath = System.getenv("HOPSHELF_KEYSTORE_PATH")',
    'storePassword System.getenv("HOPSHELF_KEYSTORE_PASSWORD")',
    'keyAlias System.getenv("HOPSHELF_KEY_ALIAS")',
    'keyPassword System.getenv("HOPSHELF_KEY_PASSWORD")',
  ])('reads a signing value from the environment: %s', statement => {
    expect(buildScript).toContain(statement);
  });

  test('assigns only the release signing configuration', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test('raises the AsyncStorage limit to 32 MB', () => {
    expect(gradleProperties).toContain('AsyncStorage_db_size_in_MB=32');
  });
});
