import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/domain/model';
import type { TodayWear } from '@/store/wears/today';
import { space } from '@/ui/theme/tokens';

import { Review, type ReviewProps } from './review';
import { WearLine } from './wear-line';

interface Props extends ReviewProps {
  wear: TodayWear;
  today: Day;
  onOpen: () => void;
}

/** Stars only at first, so that the morning's card stays short. */
export function YesterdaysWear({ today, onOpen, ...review }: Props): ReactElement {
  const unrated = review.wear.rating === null;
  return (
    <>
      <WearLine wear={review.wear} today={today} onPress={onOpen} />
      <View style={[styles.review, !unrated && styles.withHours]}>
        <Review {...review} starsOnly={unrated} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  review: { paddingHorizontal: space.lg, paddingBottom: space.xs, marginTop: -space.sm },
  withHours: { paddingBottom: space.lg },
});
