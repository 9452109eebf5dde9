import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWearCommands } from '@/components/wear/use-wear-commands';
import type { Day } from '@/domain/model';
import { useClock, useToday } from '@/platform/use-clock';
import { useCommands } from '@/store/react/use-commands';
import { useLiveQuery } from '@/store/react/use-live-query';
import { rememberOnDevice } from '@/store/settings/device-state';
import type { UndoneWear } from '@/store/wears/put-back-wear';
import { COLLAPSED_KEY, getToday, type Today, type TodayWear } from '@/store/wears/today';
import { Notice } from '@/ui/controls/notice';
import { Card } from '@/ui/layout/layout';
import { useTapShield } from '@/ui/sheet/tap-shield';
import { useSheetHold } from '@/ui/sheet/use-sheet-hold';
import { Text } from '@/ui/text/text';
import { useAnnouncement } from '@/ui/text/use-announcement';

import { useCardStyles } from './card-styles';
import { cardView, choose, type Choice } from './card-view';
import { Invitation } from './invitation';
import { OpenWear } from './open-wear';
import { UndoneLine } from './undone-line';
import { WearLine } from './wear-line';
import { YesterdaysWear } from './yesterdays-wear';

/** Tells a screen reader what everyone else can see. Keep it mounted, and change the message. */
function SpokenStatus({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="status" style={styles.unseen}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});

const SLEEPY_DOUBLE_TAP_MS = 500;

/** While `hidden` it keeps its data, so it is back at once when a search ends. */
export function TodayCard({ hidden }: { hidden: boolean }): ReactElement | null {
  const today = useSheetHold(useToday());
  const data = useLiveQuery(getToday, today);
  return data && !hidden ? <DayCard key={today} today={today} data={data} /> : null;
}

function DayCard({ today, data }: { today: Day; data: Today }): ReactElement {
  const card = useCardStyles();
  const morning = useSheetHold(useClock(({ time }) => time < '12:00'));
  const commands = useWearCommands();
  const { run } = useCommands();
  const [choice, setChoice] = useState<Choice>();
  const [collapsedId, setCollapsedId] = useState(data.collapsedId);
  const [ratedIds, setRatedIds] = useState<string[]>([]);
  const [loggedId, setLoggedId] = useState<string>();
  const [undone, setUndone] = useState<{ wear: TodayWear; record: UndoneWear }>();

  const wears = data.wears.filter(({ id }) => id !== undone?.wear.id);
  const { open, toRate, others } = cardView(wears, { today, morning, choice, ratedIds });
  const collapsed = open !== undefined && open.id === collapsedId;
  useTapShield(`${open?.id} ${collapsed}`, SLEEPY_DOUBLE_TAP_MS);

  function show(id: string | null): void {
    setChoice(choose(id, wears));
    setUndone(undefined);
    if (id && id === collapsedId) collapse('');
  }

  function collapse(id: string): void {
    setCollapsedId(id);
    void run(rememberOnDevice, COLLAPSED_KEY, id);
  }

  function keepOnCard(id: string): void {
    setRatedIds((ids) => [...ids, id]);
  }

  async function showOnceSaved(id: string, saving: Promise<boolean>): Promise<void> {
    if (!(await saving)) return;
    setUndone(undefined);
    setLoggedId(id);
  }

  async function undo(wear: TodayWear): Promise<void> {
    const record = await commands.undo(wear.id);
    if (!record) return;
    // Never the wear before it, whose Undo would then lie under the finger.
    setChoice(
      choose(
        null,
        wears.filter(({ id }) => id !== wear.id),
      ),
    );
    setUndone({ wear, record });
  }

  function putBack(record: UndoneWear): void {
    void showOnceSaved(record.wear.id, commands.putBack(record));
  }

  return (
    <Card raised padded={false} role="region" aria-label="Today">
      {!open ? (
        <Invitation
          recents={data.recents}
          another={others.some(({ day }) => day >= today)}
          onLog={(id, draft) => showOnceSaved(id, commands.log(id, draft))}
        />
      ) : collapsed ? (
        <WearLine prominent wear={open} today={today} onPress={() => collapse('')} />
      ) : (
        <OpenWear
          key={open.id}
          wear={open}
          today={today}
          edit={commands.edit}
          onReview={() => keepOnCard(open.id)}
          onUndo={() => undo(open)}
          onCollapse={() => (open.day < today ? setChoice(undefined) : collapse(open.id))}
          onAnother={() => show(null)}
        />
      )}
      {commands.failure && (
        <Notice style={card.notice} tone="error" message={commands.failure.message} />
      )}
      {undone && !open && (
        <UndoneLine wear={undone.wear} onPutBack={() => putBack(undone.record)} />
      )}
      {toRate && (
        <YesterdaysWear
          key={toRate.id}
          wear={toRate}
          today={today}
          edit={commands.edit}
          onReview={() => keepOnCard(toRate.id)}
          onOpen={() => show(toRate.id)}
        />
      )}
      {!collapsed &&
        others.map((wear) => (
          <WearLine key={wear.id} wear={wear} today={today} onPress={() => show(wear.id)} />
        ))}
      <SpokenStatus message={open && open.id === loggedId ? 'Wear logged' : ''} />
      {commands.levelSheet}
    </Card>
  );
}
