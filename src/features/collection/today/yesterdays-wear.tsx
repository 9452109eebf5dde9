import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/domain/model';
import type { TodayWear } from '@/store/today/today';
import { useTapShield } from '@/ui/sheet/tap-shield';
import { space } from '@/ui/theme/tokens';

import { Verdict, type Judged } from './verdict';
import { WearLine } from './wear-line';

interface Props {
  wear: TodayWear;
  today: Day;
  onChange: (change: Partial<Judged>) => void;
  onOpen: () => void;
}

/** Only stars and hours, so that the morning's card stays short. */
export function YesterdaysWear({ wear, today, onChange, onOpen }: Props): ReactElement {
  const [choosingHours, setChoosingHours] = useState(false);
  useTapShield(String(choosingHours));
  return (
    <>
      <WearLine wear={wear} today={today} onPress={onOpen} />
      <View style={styles.verdict}>
        <Verdict
          wear={wear}
          choosingHours={choosingHours}
          onChooseHours={() => setChoosingHours(true)}
          onChange={(change) => {
            setChoosingHours(false);
            onChange(change);
          }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  verdict: {
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingBottom: space.xs,
    marginTop: -space.sm,
  },
});
