import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  findCaptures,
  listFiles,
  listKotlinFiles,
  readAllText,
  readText,
  runReactNativeCommand,
} from './support/project-files';

const { codegenConfig } = JSON.parse(readText('package.json'));
const MODULE_NAMES = listFiles('src/platform/specs', /\.ts$/).map((specPath) =>
  path.basename(specPath, '.ts'),
);
const ANDROID_MODULE_NAMES = MODULE_NAMES.filter((name) => !name.endsWith('IOS'));

let outputDirectory: string;

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'spinery-codegen-'));
  runReactNativeCommand(['codegen', '--platform', 'all', '--outputPath', outputDirectory]);
});

afterAll(() => {
  rmSync(outputDirectory, { recursive: true, force: true });
});

/** Reduces `purchase(String productId, Promise promise)` to `purchase(String,Promise)`. */
function getJavaSignatures(source: string): string[] {
  return findCaptures(source, /public abstract void (\w+\([^)]*\))/g).map((signature) =>
    removeWhitespace(signature.replace(/ \w+(?=[,)])/g, '').replace(/\bdouble\b/g, 'Double')),
  );
}

/** Reduces `purchase(productId: String, promise: Promise)` to `purchase(String,Promise)`. */
function getKotlinSignatures(source: string): string[] {
  return findCaptures(source, /override fun (\w+\([^)]*Promise\))/g).map((signature) =>
    removeWhitespace(signature.replace(/\w+: /g, '')),
  );
}

function getObjectiveCSignatures(source: string): string[] {
  return findCaptures(source, /^- \(void\)([^;{]+)/gm).map(removeWhitespace);
}

/** Reduces `[Bridge purchase:id resolve:resolve reject:reject]` to `purchase:resolve:reject:`. */
function getCalledSelectors(source: string, className: string): string[] {
  return findCaptures(source, new RegExp(`\\[${className} ([^\\]]+)]`, 'g')).map((call) =>
    removeWhitespace(call.replace(/:\w+/g, ':')),
  );
}

/** Reduces `purchase(_ id: String, resolve: …, reject: …)` to `purchase:resolve:reject:`. */
function getSwiftSelectors(source: string): string[] {
  return findCaptures(source, /@objc public static func (\w+\([^)]*)\)/g).map((declaration) =>
    removeWhitespace(declaration.replace(/\(\s*_ \w+/, '').replace(/:[^,]+,?/g, ':')),
  );
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

test.each(MODULE_NAMES)('%s is requested under the name of its spec file', (moduleName) => {
  expect(readText(`src/platform/specs/${moduleName}.ts`)).toContain(`<Spec>('${moduleName}')`);
});

describe.each(ANDROID_MODULE_NAMES)('%s on Android', (moduleName) => {
  const specName = `${moduleName}Spec`;
  const kotlinSource = readAllText(
    listKotlinFiles().filter((filePath) => readText(filePath).includes(`: ${specName}(`)),
  );

  test('overrides the generated methods with the same parameter types', () => {
    const javaSource = readAllText(listFiles(outputDirectory, new RegExp(`/${specName}\\.java$`)));

    expect(getKotlinSignatures(kotlinSource)).toEqual(getJavaSignatures(javaSource));
  });

  test('imports its spec from the package that Gradle generates', () => {
    expect(kotlinSource).toContain(`import ${codegenConfig.android.javaPackageName}.${specName}`);
  });

  test('is registered in SpineryPackage', () => {
    const [className] = findCaptures(kotlinSource, /^class (\w+)/gm);

    expect(readText('android/app/src/main/java/app/spinery/SpineryPackage.kt')).toContain(
      `${specName}.NAME to ::${className}`,
    );
  });
});

test('MainApplication adds SpineryPackage', () => {
  expect(readText('android/app/src/main/java/app/spinery/MainApplication.kt')).toContain(
    'add(SpineryPackage())',
  );
});

describe.each(MODULE_NAMES)('%s on iOS', (moduleName) => {
  const className: string = codegenConfig.ios.modulesProvider[moduleName];
  const objectiveCSource = readText(`ios/Spinery/Modules/${className}.mm`);

  test('implements the generated protocol with the same parameter types', () => {
    const header = readAllText(listFiles(outputDirectory, /\/ios\/.*\/SpinerySpecs\.h$/));
    const protocolPattern = new RegExp(`@protocol ${moduleName}Spec (.*?)@end`, 'gs');
    const protocol = findCaptures(header, protocolPattern).join();

    expect(getObjectiveCSignatures(objectiveCSource)).toEqual(getObjectiveCSignatures(protocol));
  });

  test('declares the provider class, module name and JSI class that codegen expects', () => {
    expect(objectiveCSource).toContain(`@interface ${className} : NSObject <${moduleName}Spec>`);
    expect(objectiveCSource).toContain(`return @"${moduleName}";`);
    expect(objectiveCSource).toContain(`facebook::react::${moduleName}SpecJSI`);
  });

  test('calls exactly the selectors that its Swift bridge exposes', () => {
    const bridgeName = className.replace(/Module$/, 'Bridge');
    const swiftSource = readText(`ios/Spinery/Modules/${bridgeName}.swift`);

    expect(getCalledSelectors(objectiveCSource, bridgeName)).toEqual(
      getSwiftSelectors(swiftSource),
    );
  });
});
