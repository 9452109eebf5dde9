import { MAX_NOTES_LENGTH } from './fields';
import { cleanText, codePointLength } from './text/text';

export const FEEDBACK_SUBJECT = 'Fragrance Wear Log feedback';

export interface Totals {
  fragrances: number;
  wears: number;
}

/** Only what the person ticked is given. */
export interface FeedbackExtras {
  appVersion?: string;
  deviceModel?: string;
  totals?: Totals;
  lastError?: string;
}

export function feedbackProblem(text: string): string | undefined {
  const length = codePointLength(cleanText(text));
  if (length === 0) return 'Write your feedback first.';
  // A browser hands the mail over as a link, and mail apps cut long ones short.
  if (length > MAX_NOTES_LENGTH) return 'Feedback can have 2,000 characters at most.';
  return undefined;
}

export function feedbackBody(
  text: string,
  { appVersion, deviceModel, totals, lastError }: FeedbackExtras,
): string {
  const extras = [
    appVersion && `App version: ${appVersion}`,
    deviceModel && `Device model: ${deviceModel}`,
    totals && `Fragrances: ${totals.fragrances}\nWears: ${totals.wears}`,
    lastError && `Last error: ${lastError}`,
  ];
  return [cleanText(text), extras.filter(Boolean).join('\n')].filter(Boolean).join('\n\n');
}
