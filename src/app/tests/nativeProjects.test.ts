import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import app from '../../../app.json';
import { dependencies } from '../../../package.json';

const root = path.resolve(__dirname, '../../..');
const read = file => readFileSync(path.join(root, file), 'utf8');
/** Drops comments and layout, so that a commented-out entry cannot pass. */
const readXml = file =>
  read(file)
    .replace(/<!--.*?-->/gs, '')
    .replace(/\s+/g, ' ')
    .replace(/> </g, '><');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

describe('the Android project', () => {
  const manifest = sourceSet => readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  const permissionTags = xml => captures(xml, /(<uses-permission[^>]*>)/g);
  const permissionName = tag => tag.match(/android:name="([^"]+)"/)[1];
  const isRemoval = tag => tag.includes('tools:node="remove"');
  const releaseTags = permissionTags(manifest('main') + manifest('release'));
  const removed = releaseTags.filter(isRemoval).map(permissionName);

  it('asks for no permission in a release, and removes network and storage access', () => {
    expect(releaseTags.filter(tag => !isRemoval(tag))).toEqual([]);
    expect(removed).toEqual(
      expect.arrayContaining([
        'android.permission.INTERNET',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  it('removes every permission that a library adds', () => {
    const added = Object.keys(dependencies)
      .flatMap(name => ['android', 'platforms/android'].map(dir => `node_modules/${name}/${dir}`))
      .flatMap(dir => ['', 'New'].map(suffix => `${dir}/src/main/AndroidManifest${suffix}.xml`))
      .filter(file => existsSync(path.join(root, file)))
      .flatMap(file => permissionTags(readXml(file)).map(permissionName));

    expect(added).not.toEqual([]);
    expect(removed).toEqual(expect.arrayContaining(added));
  });

  it.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', sourceSet => {
    expect(permissionTags(manifest(sourceSet))).toEqual([
      '<uses-permission android:name="android.permission.INTERNET" />',
    ]);
  });

  it('can see Gmail and other mail apps', () => {
    const [queries] = captures(manifest('main'), /<queries>(.*)<\/queries>/g);

    expect(queries).toContain('<package android:name="com.google.android.gm" />');
    expect(queries).toContain('"android.intent.action.VIEW" /><data android:scheme="mailto" />');
  });

  it('keeps data out of cloud backups, and moves it to a new phone', () => {
    const rules = readXml('android/app/src/main/res/xml/data_extraction_rules.xml');
    const [cloud] = captures(rules, /<cloud-backup>(.*)<\/cloud-backup>/g);
    const [transfer] = captures(rules, /<device-transfer>(.*)<\/device-transfer>/g);
    const stores = ['file', 'database', 'sharedpref'];

    expect(manifest('main')).toContain('android:allowBackup="false"');
    expect(manifest('main')).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(captures(cloud, /<exclude domain="(\w+)" path="\."/g)).toEqual([
      'root',
      ...stores,
      'external',
    ]);
    expect(captures(transfer, /<include domain="(\w+)" path="\."/g)).toEqual(stores);
  });

  it('signs only the debug build with the debug key', () => {
    const [buildTypes] = captures(read('android/app/build.gradle'), /buildTypes \{(.*)/gs);
    const [debug, release] = buildTypes.split('release {');

    expect(debug).toContain('signingConfigs.debug');
    expect(release).not.toContain('signingConfigs.debug');
  });
});

describe('the iOS project', () => {
  const info = readXml('ios/RoomQuote/Info.plist');
  const privacy = readXml('ios/RoomQuote/PrivacyInfo.xcprivacy');

  it('explains its use of photos, and asks for nothing else', () => {
    expect(captures(info, /<key>(\w+UsageDescription)</g)).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(info).toMatch(/UsageDescription<\/key><string>[^<]*logo/);
  });

  it('declares no collected data and no tracking', () => {
    expect(privacy).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
    expect(privacy).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  it.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('gives its reason for the %s API', (category, reason) => {
    const [reasons] = captures(privacy, new RegExp(`APICategory${category}<(.*?)</dict>`, 'g'));

    expect(reasons).toContain(`<string>${reason}</string>`);
  });

  it('has an icon without an alpha channel', () => {
    const icon = 'ios/RoomQuote/Images.xcassets/AppIcon.appiconset/AppIcon.png';
    const [pngColourTypeOffset, opaqueRgb] = [25, 2];

    expect(readFileSync(path.join(root, icon))[pngColourTypeOffset]).toBe(opaqueRgb);
  });
});

describe('both projects', () => {
  it('start the component that index.js registers', () => {
    expect(read('android/app/src/main/java/app/roomquote/MainActivity.kt')).toContain(
      `getMainComponentName(): String = "${app.name}"`,
    );
    expect(read('ios/RoomQuote/SceneDelegate.swift')).toContain(`withModuleName: "${app.name}"`);
  });

  it('show the same name', () => {
    expect(read('android/app/src/main/res/values/strings.xml')).toContain(`>${app.displayName}<`);
    expect(readXml('ios/RoomQuote/Info.plist')).toContain(
      `<key>CFBundleDisplayName</key><string>${app.displayName}<`,
    );
  });
});

describe('the installed libraries', () => {
  it('do not use the repository that Gradle 9 dropped', () => {
    expect(
      read('node_modules/react-native-sqlite-storage/platforms/android/build.gradle'),
    ).not.toContain('jcenter');
  });

  it('keep Android from deleting a damaged database', () => {
    const plugin = 'platforms/android/src/main/java/org/pgsqlite/SQLitePlugin.java';

    expect(read(`node_modules/react-native-sqlite-storage/${plugin}`)).toMatch(
      /openFlags,\s+damaged ->/,
    );
  });

  it('give autolinking no invalid key', () => {
    expect(read('node_modules/react-native-sqlite-storage/react-native.config.js')).toContain(
      'ios: {},',
    );
  });

  it("do not write a quote's contents to the Android log", () => {
    const source = read(
      'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
    );

    expect(source).not.toMatch(/Log\.\w\(.*\$\{?(options|html)/);
  });

  it.each(readdirSync(path.join(root, 'patches')))('are the version that %s is for', patch => {
    const [name, version] = path.basename(patch, '.patch').split('+');

    expect(JSON.parse(read(`node_modules/${name}/package.json`)).version).toBe(version);
  });
});
