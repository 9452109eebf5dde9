import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/domain/model';
import { questionAboutDay, type Doubt } from '@/domain/time/doubtful-day';
import { deviceTime } from '@/platform/time/clock';
import { useToday } from '@/platform/time/use-clock';
import { Button } from '@/ui/controls/button';
import { FieldError } from '@/ui/controls/labelled';

/** For a form's rules: no question about these dates is open. */
export function areSettled(days: (Day | null)[], kept: Day[], about?: Doubt): boolean {
  const today = deviceTime().day;
  return days.every((day) => !questionAboutDay(day, today, kept, about));
}

interface Props {
  day: Day | null;
  about?: Doubt;
  /** The dates that the person has confirmed, or that were saved before. */
  kept: Day[];
  onChange: (kept: Day[]) => void;
}

/** Goes under a date field. Its form doesn't save until the date is changed or kept. */
export function DateQuestion({ day, about, kept, onChange }: Props): ReactElement | null {
  const question = questionAboutDay(day, useToday(), kept, about);
  if (!day || !question) return null;
  return (
    <View style={styles.question}>
      <FieldError message={question} />
      <Button variant="text" label="Keep this date" onPress={() => onChange([...kept, day])} />
    </View>
  );
}

const styles = StyleSheet.create({ question: { alignItems: 'flex-start', maxWidth: '100%' } });
