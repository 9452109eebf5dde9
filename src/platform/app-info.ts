import Constants, { ExecutionEnvironment } from 'expo-constants';
import { modelName } from 'expo-device';

export function appVersion(): string {
  return Constants.expoConfig?.version ?? 'unknown';
}

export function deviceModel(): string {
  return modelName ?? 'unknown';
}

/** While it is unset, the person chooses the recipient. */
export function feedbackRecipient(): string | undefined {
  return Constants.expoConfig?.extra?.feedbackRecipient || undefined;
}

/** There the app has Expo Go's permissions and backup rules, not its own. */
export function runsInExpoGo(): boolean {
  return Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
}
