import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Accepts `file:` and `content:` URIs. Resolves null when the size exceeds `maxByteCount`. */
  readFileAsBase64(uri: string, maxByteCount: number): Promise<string | null>;
  /** Resolves for a missing file. Rejects a `uri` outside the app's temporary directories. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes the files that the camera, view capture and document picker libraries create. */
  deleteAllTemporaryFiles(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFiles');
