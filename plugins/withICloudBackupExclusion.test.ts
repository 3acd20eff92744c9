import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import appConfig from '../app.json';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const APP_DELEGATE_PLUGIN_NAMES = ['expo-build-properties', './plugins/withICloudBackupExclusion'];
const APP_CONFIG = {
  name: 'Tilth',
  slug: 'tilth',
  ios: { bundleIdentifier: 'app.tilth.journal' },
  plugins: appConfig.expo.plugins.filter((plugin) =>
    APP_DELEGATE_PLUGIN_NAMES.some((name) => name === [plugin].flat()[0]),
  ),
};

let projectDirectory: string;
let appDelegatePath: string;
let generatedSource: string;

function runPrebuild() {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--platform=ios', '--no-install', '--no-clean'],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}

function readAppDelegate() {
  return readFileSync(appDelegatePath, 'utf8');
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'tilth-prebuild-'));
  appDelegatePath = path.join(projectDirectory, 'ios/Tilth/AppDelegate.swift');
  writeFileSync(path.join(projectDirectory, 'app.json'), JSON.stringify({ expo: APP_CONFIG }));
  cpSync(
    path.join(REPOSITORY_DIRECTORY, 'package.json'),
    path.join(projectDirectory, 'package.json'),
  );
  for (const name of ['node_modules', 'plugins']) {
    symlinkSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name));
  }
  runPrebuild();
  generatedSource = readAppDelegate();
});

beforeEach(() => writeFileSync(appDelegatePath, generatedSource));

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('withICloudBackupExclusion', () => {
  it('excludes the documents directory at launch, before React Native starts', () => {
    expect(readAppDelegate()).toMatch(
      /didFinishLaunchingWithOptions.+\.documentDirectory.+isExcludedFromBackup = true.+setResourceValues.+ExpoReactNativeFactory\(/s,
    );
  });

  it('is compatible with the scene life cycle', () => {
    expect(readAppDelegate()).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(readAppDelegate()).not.toContain('startReactNative');
  });

  it('leaves the AppDelegate unchanged on a second prebuild', () => {
    runPrebuild();

    expect(readAppDelegate()).toBe(generatedSource);
  });

  it('fails the prebuild when the anchor is missing', () => {
    writeFileSync(appDelegatePath, 'class AppDelegate: ExpoAppDelegate {}');

    expect(runPrebuild).toThrow('Failed to match "/let delegate = ReactNativeDelegate');
  });
});
