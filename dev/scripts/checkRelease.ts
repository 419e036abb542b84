// Checks what can be checked without a native toolchain. It reads the output of the bundle:* scripts.
import assert from 'node:assert/strict';
import { execFileSync, execSync } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

/** The bundle:* scripts set RONDEL_API_URL to this value. */
const PLACEHOLDER_API_URL = 'https://rondel.example.com';
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEV_SOURCE_PATTERN =
  /^(dev|test|e2e|bench|server|console|domain\/src\/testing|node_modules\/(react-native-web|react-dom))\/|\.test\.tsx?$/;

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function checkSources(platform: Platform): void {
  const { sources } = readJson<{ sources: string[] }>(`build/${platform}/index.js.map`);
  const paths = sources.map(source => relative('.', source).replaceAll(sep, '/'));
  assert(
    paths.includes('src/App.tsx'),
    `The source map does not list src/App.tsx: platform=${platform}`,
  );
  const devPaths = paths.filter(path => DEV_SOURCE_PATTERN.test(path));
  assert(
    devPaths.length === 0,
    `The bundle contains dev code: platform=${platform}, paths=${devPaths}`,
  );
  console.log(`${platform}: ${paths.length} modules, none from dev/ or the tests`);
}

function checkApiUrl(platform: Platform): void {
  const bundle = readFileSync(`build/${platform}/index.js`, 'utf8');
  assert(
    bundle.includes(PLACEHOLDER_API_URL),
    `RONDEL_API_URL is not inlined: platform=${platform}`,
  );
}

function compileBytecode(platform: Platform): void {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(
      `${platform}: NOT compiled, because hermes-compiler has no Linux binary for arch=${process.arch}`,
    );
    return;
  }
  const outputPath = `build/${platform}/index.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-max-diagnostic-width=80',
      '-out',
      outputPath,
      `build/${platform}/index.js`,
    ],
    { stdio: 'inherit' },
  );
  console.log(`${platform}: ${(statSync(outputPath).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}

function checkNativeLibraries(): void {
  const autolinking: AutolinkingConfig = JSON.parse(
    execSync('npx react-native config', { encoding: 'utf8' }),
  );
  const { dependencies } = readJson<{ dependencies: object }>('package.json');
  const libraries = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  for (const library of libraries) {
    for (const platform of PLATFORMS) {
      assert(
        autolinking.dependencies[library]?.platforms[platform],
        `Library is not autolinked: library=${library}, platform=${platform}`,
      );
    }
    const { codegenConfig } = readJson<{ codegenConfig?: { name: string } }>(
      `node_modules/${library}/package.json`,
    );
    const specName = codegenConfig?.name;
    const headerPaths = specName
      ? [
          `build/codegen/android/app/build/generated/source/codegen/jni/${specName}.h`,
          `build/codegen/build/generated/ios/ReactCodegen/${specName}/${specName}.h`,
        ]
      : [];
    for (const path of headerPaths) {
      assert(existsSync(path), `Codegen output is missing: library=${library}, path=${path}`);
    }
  }
  console.log(
    `${libraries.length} native libraries autolink on both platforms, with their codegen output`,
  );
}

for (const platform of PLATFORMS) {
  checkSources(platform);
  checkApiUrl(platform);
  compileBytecode(platform);
}
checkNativeLibraries();
