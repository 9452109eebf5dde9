/** A phone's modal hides the screen behind it and takes the Back button by itself. */
export function useCoveredPage(_onBack: (() => void) | undefined): void {}
