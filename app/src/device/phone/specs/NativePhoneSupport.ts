import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  bootCount(): number;
  hasMapsKey(): boolean;
  /** Starts the service if Android allows it now, and again after each reboot. */
  enableAlertService(title: string, body: string): void;
  /** Prevents later starts. A running service ends with its headless task. */
  disableAlertService(): void;
}

/** The app's own Android code; null on iOS. */
export default TurboModuleRegistry.get<Spec>('PhoneSupport');
