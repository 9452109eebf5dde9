import type { ReactElement } from 'react';
import { View } from 'react-native';

import { excerpt, type Answers, type Question } from '@/domain/import/findings';
import { filled, type Row } from '@/domain/import/row';
import { isDay } from '@/domain/time/days';
import { useFormat } from '@/store/react/settings-provider';
import { ChipGroup } from '@/ui/controls/chip-group';
import { Card, Column } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';

const QUESTIONS_AT_ONCE = 12;
const ROW_LENGTH = 80;

export interface QuestionsProps {
  answers: Answers;
  /** Marks the questions that still need an answer. */
  insisting: boolean;
  rowOf: (number: number) => Row;
  onAnswer: (id: string, value: string) => void;
}

/** Each question with the row that raised it, and that row as each answer reads it. */
export function Questions({
  questions,
  answers,
  insisting,
  rowOf,
  onAnswer,
}: QuestionsProps & { questions: Question[] }): ReactElement | null {
  const format = useFormat();
  if (!questions.length) return null;
  // A column of free text taken for a status would ask hundreds.
  const firstOpen = questions.findIndex(({ id }) => !(id in answers));
  const shown = firstOpen < 0 ? questions : questions.slice(0, firstOpen + QUESTIONS_AT_ONCE);
  return (
    <Card>
      <Column gap="margin">
        {shown.map(({ id, text, row, options }) => (
          <Column key={id} gap="sm">
            <View>
              <Text>{text}</Text>
              {row !== undefined && (
                <Text preset="meta">
                  {`Row ${row}: ${excerpt(filled(rowOf(row).cells).join(' · '), ROW_LENGTH)}`}
                </Text>
              )}
            </View>
            <ChipGroup
              label={text}
              hideLabel
              fill
              columns={options.length > 3 ? 3 : undefined}
              options={options.map(({ value, label, reading }) => ({
                value,
                label,
                detail: reading && isDay(reading) ? format.fullDay(reading) : reading,
              }))}
              value={answers[id]}
              error={insisting && !(id in answers) ? 'Choose one.' : undefined}
              onChange={(value) => onAnswer(id, value)}
            />
          </Column>
        ))}
      </Column>
    </Card>
  );
}
