import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setSnapshot(snapshotJson: string): void;
  clearSnapshot(): void;
  showActivity(activityJson: string): void;
  endActivity(): void;
  isActivityAllowed(): Promise<boolean>;
  setNavigationReady(isReady: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetBridge');
