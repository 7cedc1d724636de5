import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Replaces the snapshot file atomically, then redraws every placed widget. */
  writeSnapshot(snapshotJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidget');
