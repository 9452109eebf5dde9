import { AccessibilityInfo, type ViewInstance } from 'react-native';

/** A phone's modal hides the screen behind it and takes the Back button by itself. */
export function useCoveredPage(_onBack: (() => void) | undefined): void {}

/** Leads a screen reader to the sheet that has come to the front. */
export function enterSheet(_panel: ViewInstance, title: ViewInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(title, 'focus');
}
