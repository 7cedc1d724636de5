import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface RecognizedLine {
  text: string;
  /** 0 at the top of the upright photo and 1 at its bottom. */
  centerY: number;
}

/** Apple's Vision. The `IOS` suffix makes codegen skip Android, where the module is null. */
export interface Spec extends TurboModule {
  /** Resolves BCP 47 tags, such as `en-US`. The list depends on the iOS version. */
  getSupportedLanguages(): Promise<string[]>;
  /** `languages` is in order of priority. Resolves the lines in reading order. */
  recognizeLines(photoUri: string, languages: string[]): Promise<RecognizedLine[]>;
}

export default TurboModuleRegistry.get<Spec>('NativeTextRecognitionIOS');
