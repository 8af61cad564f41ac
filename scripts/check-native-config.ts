// Generates the Android and iOS projects in a temporary directory and asserts on their settings.
// It needs no platform SDK and no network.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import { AndroidConfig, IOSConfig } from "expo/config-plugins";

const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "plugins"];
const APPLICATION_ID = "org.bawsalati.app";
const DISPLAY_NAME = "بوصلتي";
const INTERNET = "android.permission.INTERNET";

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "bawsalati-prebuild-"));

function generateProjects(): void {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(outputDirectory, "node_modules"),
  );
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: outputDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

function getAndroidPath(relativePath: string): string {
  return path.join(outputDirectory, "android/app", relativePath);
}

/** Removes the indentation between XML tags, so that assertions do not depend on it. */
function readSource(filePath: string): string {
  return fs.readFileSync(filePath, "utf8").replaceAll(/>\s+</g, "><");
}

function assertContains(filePath: string, expectedText: string): void {
  const relativePath = path.relative(outputDirectory, filePath);
  assert.ok(readSource(filePath).includes(expectedText), `${relativePath} lacks ${expectedText}`);
}

function assertPlistEntry(key: string, expectedXml: string): void {
  assertContains(
    IOSConfig.Paths.getInfoPlistPath(outputDirectory),
    `<key>${key}</key>${expectedXml}`,
  );
}

/** theme.ts imports React Native, which Node cannot load, so its font names are read as text. */
function readThemeFontFamilies(): string[] {
  const theme = readSource(path.join(PROJECT_DIRECTORY, "src/ui/theme.ts"));
  const declaration = /export const fonts = \{[^}]+\}/.exec(theme);
  assert.ok(declaration, "src/ui/theme.ts does not export fonts");
  return declaration[0].match(/(?<=: ")[^"]+/g) ?? [];
}

/** Reads name ID 6 of the OpenType name table, which iOS matches against fontFamily. */
function readPostScriptName(fontPath: string): string {
  const font = fs.readFileSync(fontPath);
  const tableOffset = font.readUInt32BE(font.indexOf("name") + 8);
  const stringsOffset = tableOffset + font.readUInt16BE(tableOffset + 4);
  for (let offset = tableOffset + 6; offset < stringsOffset; offset += 12) {
    const isUtf16 = font.readUInt16BE(offset) === 3;
    if (isUtf16 && font.readUInt16BE(offset + 6) === 6) {
      const start = stringsOffset + font.readUInt16BE(offset + 10);
      const end = start + font.readUInt16BE(offset + 8);
      return font.subarray(start, end).swap16().toString("utf16le");
    }
  }
  throw new Error(`No PostScript name in fontPath "${fontPath}"`);
}

/** The main manifests of all installed React Native and Expo libraries, at any depth. */
function findLibraryManifests(): string[] {
  const lockfile = readSource(path.join(PROJECT_DIRECTORY, "package-lock.json"));
  const packageDirectories = lockfile.match(/(?<=")node_modules\/[^"]+(?=": \{)/g) ?? [];
  return packageDirectories
    .flatMap((directory) => [`${directory}/android`, `${directory}/ReactAndroid`])
    .map((directory) => path.join(PROJECT_DIRECTORY, directory, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

/** Applies the manifest merger's rule for permissions. manifestPaths is in ascending priority. */
async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
      if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
      else permissions.add(attributes["android:name"]);
    }
  }
  return [...permissions];
}

function getPermissions(buildType: "debug" | "release"): Promise<string[]> {
  const appManifests = ["main", buildType]
    .map((sourceSet) => getAndroidPath(`src/${sourceSet}/AndroidManifest.xml`))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return mergePermissions([...findLibraryManifests(), ...appManifests]);
}

before(generateProjects);
after(() => fs.rmSync(outputDirectory, { recursive: true }));

void describe("Android", () => {
  const manifestPath = getAndroidPath("src/main/AndroidManifest.xml");
  const stringsPath = getAndroidPath("src/main/res/values/strings.xml");

  void test("sets the application id", () => {
    assertContains(getAndroidPath("build.gradle"), `applicationId '${APPLICATION_ID}'`);
  });

  void test("sets the Arabic display name", () => {
    assertContains(stringsPath, `<string name="app_name">${DISPLAY_NAME}</string>`);
  });

  void test("disables backup", () => {
    assertContains(manifestPath, 'android:allowBackup="false"');
  });

  for (const section of ["cloud-backup", "device-transfer"]) {
    void test(`excludes the files directory from ${section}`, () => {
      assertContains(manifestPath, 'android:dataExtractionRules="@xml/data_extraction_rules"');
      assert.match(
        readSource(getAndroidPath("src/main/res/xml/data_extraction_rules.xml")),
        new RegExp(`<${section}>.*<exclude domain="file" path="\\."/>.*</${section}>`),
      );
    });
  }

  void test("requests no permission in release builds", async () => {
    assert.deepEqual(await getPermissions("release"), []);
  });

  void test("keeps INTERNET in debug builds for Metro", async () => {
    assert.ok((await getPermissions("debug")).includes(INTERNET));
  });

  void test("forces RTL", () => {
    assertContains(manifestPath, 'android:supportsRtl="true"');
    assertContains(stringsPath, '"ExpoLocalization_forcesRTL" translatable="false">true<');
  });

  void test("disables predictive back", () => {
    assertContains(manifestPath, 'android:enableOnBackInvokedCallback="false"');
  });

  void test("registers each theme font family with its own font file", () => {
    const mainApplication = readSource(
      AndroidConfig.Paths.getProjectFilePath(outputDirectory, "MainApplication"),
    );
    for (const family of readThemeFontFamilies()) {
      const resourceName = mainApplication.match(`"${family}", R\\.font\\.(\\w+)`)?.[1];
      assert.ok(resourceName, `MainApplication does not register family "${family}"`);
      const familyXml = readSource(getAndroidPath(`src/main/res/font/${resourceName}.xml`));
      const fileName = /@font\/(\w+)/.exec(familyXml)?.[1];
      assert.equal(readPostScriptName(getAndroidPath(`src/main/res/font/${fileName}.ttf`)), family);
    }
  });

  void test("disables useBoundsForWidth for Android 15", () => {
    const stylesPath = getAndroidPath("src/main/res/values/styles.xml");
    assertContains(stylesPath, '<item name="android:textViewStyle">@style/AppTextView</item>');
    assert.match(
      readSource(stylesPath),
      /<style name="AppTextView"[^>]*><item name="android:useBoundsForWidth"[^>]*>false</,
    );
  });
});

void describe("iOS", () => {
  void test("sets the bundle identifier", () => {
    assert.equal(
      IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(outputDirectory),
      APPLICATION_ID,
    );
  });

  void test("sets the Arabic display name", () => {
    assertPlistEntry("CFBundleDisplayName", `<string>${DISPLAY_NAME}</string>`);
  });

  void test("excludes the MMKV directory from backup before React Native starts", () => {
    assert.match(
      readSource(IOSConfig.Paths.getAppDelegateFilePath(outputDirectory)),
      /\.documentDirectory.*"mmkv".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  void test("declares no permission usage description", () => {
    const infoPlist = readSource(IOSConfig.Paths.getInfoPlistPath(outputDirectory));
    assert.equal(infoPlist.match(/\w+UsageDescription/g), null);
  });

  void test("forces RTL", () => {
    assertPlistEntry("ExpoLocalization_forcesRTL", "<true/>");
  });

  void test("has Arabic as its only language", () => {
    assertPlistEntry("CFBundleDevelopmentRegion", "<string>ar</string>");
    assertPlistEntry("CFBundleLocalizations", "<array><string>ar</string></array>");
  });

  void test("embeds a font for each theme font family", () => {
    const xcodeProject = readSource(IOSConfig.Paths.getPBXProjectPath(outputDirectory));
    const fontPaths = xcodeProject.match(/(?<=path = ")[^"]+\.ttf/g) ?? [];
    for (const fontPath of fontPaths) {
      assertContains(IOSConfig.Paths.getInfoPlistPath(outputDirectory), path.basename(fontPath));
    }
    const postScriptNames = fontPaths.map((fontPath) =>
      readPostScriptName(path.join(outputDirectory, "ios", fontPath)),
    );
    assert.deepEqual(new Set(postScriptNames), new Set(readThemeFontFamilies()));
  });
});
