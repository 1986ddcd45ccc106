// Runs the steps of a phone build that need neither Xcode nor the Android SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'native');
const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const getPackagePath = (...segments) =>
  path.join(ROOT_DIRECTORY, 'node_modules', ...segments);

const runCommand = (command, args) =>
  execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: 'pipe',
  });

const runReactNativeScript = (script, args) =>
  runCommand(process.execPath, [
    getPackagePath('react-native', script),
    ...args,
  ]);

const hasNativeCode = name =>
  fs.readdirSync(getPackagePath(name)).some(file => file.endsWith('.podspec'));

const checkAutolinking = () => {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
  const nativePackages = Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .filter(hasNativeCode);
  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      throw new Error(`react-native config found no ${platform} project`);
    }
    const unlinkedPackages = nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedPackages.length > 0) {
      throw new Error(`Not linked on ${platform}: ${unlinkedPackages}`);
    }
  }
  console.log(`Autolinking: ${nativePackages.length} native packages`);
};

const runCodegen = platform => {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, `${platform}-codegen`)}`,
  ]);
  console.log(`Codegen: ${platform}`);
};

const buildBytecode = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
  ]);
  runCommand(
    getPackagePath(
      'hermes-compiler',
      'hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`Release bundle: ${platform}, ${megabytes} MB of bytecode`);
};

try {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  checkAutolinking();
  PLATFORMS.forEach(runCodegen);
  PLATFORMS.forEach(buildBytecode);
} catch (error) {
  console.error([error.stdout, error.message].filter(Boolean).join('\n'));
  process.exitCode = 1;
}
