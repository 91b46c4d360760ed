// Exports the production bundles and generates the native projects, then fails if a bundle contains
// development code or a project asks for the microphone or to read photos. Needs no platform SDK.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXPO_EXECUTABLE = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');
const PLATFORMS = ['ios', 'android'];
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test-utils)\//;

// Libraries declare these in their own manifests, so the app's manifest must remove each one.
const FORBIDDEN_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
];
const FORBIDDEN_IOS_KEYS = ['NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'];
const REQUIRED_IOS_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryAddUsageDescription'];

function runExpo(expoArguments, projectDirectory) {
  execFileSync(EXPO_EXECUTABLE, expoArguments, {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function exportBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  runExpo(
    [
      'export',
      `--platform=${platform}`,
      '--source-maps',
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
      '--max-workers=2',
      `--output-dir=${outputDirectory}`,
    ],
    ROOT_DIRECTORY,
  );
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json')));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

function findBundleProblems(platform) {
  const bundlePath = exportBundle(platform);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
  const megabyteCount = (fs.statSync(bundlePath).size / 1e6).toFixed(2);
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
  console.log(`${platform}: ${megabyteCount} MB of ${format}, ${sources.length} modules`);

  if (!sources.includes('/src/App.jsx')) {
    return [`The ${platform} source map lacks /src/App.jsx, so its paths cannot be checked`];
  }
  return sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
}

function findAndroidProblems(manifest) {
  const removalTags = manifest.match(/<uses-permission [^>]*tools:node="remove"[^>]*>/g) ?? [];
  return FORBIDDEN_ANDROID_PERMISSIONS.filter(
    (name) => !removalTags.some((tag) => tag.includes(`"android.permission.${name}"`)),
  ).map((name) => `AndroidManifest.xml does not remove ${name}`);
}

function findIosProblems(infoPlist) {
  const hasKey = (key) => infoPlist.includes(`<key>${key}</key>`);
  return [
    ...FORBIDDEN_IOS_KEYS.filter(hasKey).map((key) => `Info.plist contains ${key}`),
    ...REQUIRED_IOS_KEYS.filter((key) => !hasKey(key)).map((key) => `Info.plist lacks ${key}`),
  ];
}

/** Prebuild rewrites package.json, so it runs on a copy of the project. */
function findPermissionProblems() {
  const projectDirectory = fs.mkdtempSync(path.join(tmpdir(), 'flipsign-prebuild-'));
  const resolveInProject = (name) => path.join(projectDirectory, name);
  const readProjectFile = (name) => fs.readFileSync(resolveInProject(name), 'utf8');
  try {
    for (const name of PREBUILD_INPUTS) {
      fs.cpSync(path.join(ROOT_DIRECTORY, name), resolveInProject(name), { recursive: true });
    }
    fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), resolveInProject('node_modules'));
    runExpo(['prebuild', '--no-install'], projectDirectory);
    return [
      ...findAndroidProblems(readProjectFile('android/app/src/main/AndroidManifest.xml')),
      ...findIosProblems(readProjectFile('ios/Flipsign/Info.plist')),
    ];
  } finally {
    fs.rmSync(projectDirectory, { recursive: true });
  }
}

const problems = [...PLATFORMS.flatMap(findBundleProblems), ...findPermissionProblems()];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('No development code in the bundles; no microphone or photo-read permission.');
}
