import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWearCommands } from '@/components/wear/use-wear-commands';
import type { Day } from '@/domain/model';
import { addDays, localTime, type LocalTime } from '@/domain/time/days';
import type { Offer } from '@/domain/wears/offers';
import { now } from '@/platform/time/clock';
import { useToday } from '@/platform/time/use-clock';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { useLiveQuery, useTrailingQuery } from '@/store/react/use-live-query';
import { useRetagging } from '@/store/react/use-retagging';
import { rememberOnDevice } from '@/store/settings/device-state';
import {
  COLLAPSED_KEY,
  getOffered,
  getToday,
  OFFER_KEY,
  type Offered,
  type Today,
  type TodayWear,
} from '@/store/today/today';
import { Notice } from '@/ui/messages/notice';
import { Card } from '@/ui/layout/layout';
import { usePane } from '@/ui/screen/split-view';
import { useTapShield } from '@/ui/sheet/tap-shield';
import { useSheetHold } from '@/ui/sheet/use-sheet-hold';
import { Text } from '@/ui/text/text';
import { useAnnouncement } from '@/ui/text/use-announcement';
import { usePending } from '@/ui/use-pending';

import { useRemember } from '../use-remember';
import { useCardState, type Step } from './card-state';
import { useCardStyles } from './card-styles';
import { choose } from './card-view';
import { Invitation } from './offers/invitation';
import { OpenWear, type Review } from './open-wear';
import { ReversibleLine } from './reversible-line';
import { YesterdaysWear } from './verdict';
import { titleOf, WearLine, weekdayOf } from './wear-line';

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

interface Props {
  /** It keeps its data meanwhile, so it is back at once when a search ends. */
  hidden?: boolean;
  onOpenFragrance: (id: string) => void;
}

export function TodayCard({ hidden, onOpenFragrance }: Props): ReactElement | null {
  const today = useSheetHold(useToday());
  const [offer, setOffer] = useState<Offer>();
  const data = useLiveQuery(getToday, today);
  // An offer can rank the whole collection, and logging a wear is not to wait for that.
  const offered = useTrailingQuery(getOffered, today, offer);
  useRemember(OFFER_KEY, offered?.offer);
  // The stored offer has followed the tag.
  useRetagging(() => setOffer(undefined));
  if (!data || !offered || hidden) return null;
  return <DayCard {...{ today, data, offered, onOpenFragrance }} onChangeOffer={setOffer} />;
}

interface DayCardProps extends Pick<Props, 'onOpenFragrance'> {
  today: Day;
  data: Today;
  offered: Offered;
  onChangeOffer: (offer: Offer) => void;
}

function DayCard(props: DayCardProps): ReactElement {
  const { today, data, offered, onChangeOffer, onOpenFragrance } = props;
  const format = useFormat();
  const { besideList } = usePane();
  const card = useCardStyles();
  const commands = useWearCommands();
  const { run } = useCommands();
  const [collapsedId, setCollapsedId] = useState(data.collapsedId);
  const [loggedId, setLoggedId] = useState<string>();
  const [reviewed, whileSaving] = usePending<Review & { id: string }>();

  const wears = data.wears.map((wear) =>
    wear.id === reviewed?.id ? { ...wear, ...reviewed } : wear,
  );
  const { open, toRate, others, lastStep, update } = useCardState(wears, today);
  const collapsed = open !== undefined && open.id === collapsedId;
  useTapShield(`${open?.id} ${collapsed}`, SLEEPY_DOUBLE_TAP_MS);

  function collapse(id: string): void {
    setCollapsedId(id);
    void run(rememberOnDevice, COLLAPSED_KEY, id);
  }

  function show(id: string | null): void {
    update(() => ({ choice: choose(id, wears), lastStep: undefined }));
    if (id && id === collapsedId) collapse('');
  }

  function review(id: string, change: Review): void {
    update(({ ratedIds }) => ({ ratedIds: [...ratedIds, id] }));
    const earlier = reviewed?.id === id ? reviewed : undefined;
    void whileSaving(
      { ...earlier, ...change, id },
      commands.edit(id, () => change),
    );
  }

  async function showOnceSaved(id: string, saving: Promise<boolean>): Promise<void> {
    if (!(await saving)) return;
    update(() => ({ lastStep: undefined }));
    setLoggedId(id);
  }

  /** Brings back the chips, never the wear before it, whose Undo would then lie under the finger. */
  function takeOffCard(step: Step): void {
    const rest = wears.filter(({ id }) => id !== step.wearId);
    update(() => ({ choice: choose(null, rest), lastStep: step }));
  }

  async function undo(wear: TodayWear): Promise<void> {
    const undone = await commands.remove(wear.id);
    if (!undone) return;
    takeOffCard({ wearId: wear.id, message: `Wear removed: ${titleOf(wear)}`, at: now(), undone });
  }

  const move = (id: string, when: LocalTime): Promise<boolean> =>
    commands.edit(id, () => ({ when }));

  async function countForYesterday(wear: TodayWear): Promise<void> {
    const day = addDays(wear.day, -1);
    if (!(await move(wear.id, { day, time: '23:59' }))) return;
    takeOffCard({
      wearId: wear.id,
      message: `${titleOf(wear)} counts for ${weekdayOf(day, format)}`,
      at: now(),
      movedFrom: localTime(wear.wornAt, wear.utcOffset),
    });
  }

  function takeBack(step: Step): Promise<void> {
    const { wearId } = step;
    const saving = 'undone' in step ? commands.putBack(step.undone) : move(wearId, step.movedFrom);
    return showOnceSaved(wearId, saving);
  }

  return (
    <Card
      padded={false}
      role="region"
      aria-label="Today"
      style={[card.card, besideList && card.onSurface]}
    >
      {!open ? (
        <Invitation
          {...offered}
          today={today}
          onChangeOffer={onChangeOffer}
          onLog={(id, draft) => showOnceSaved(id, commands.log(id, draft))}
        />
      ) : collapsed ? (
        <WearLine prominent wear={open} today={today} onPress={() => collapse('')} />
      ) : (
        <OpenWear
          key={open.id}
          wear={open}
          today={today}
          commands={commands}
          onReview={(change) => review(open.id, change)}
          onCountForYesterday={() => countForYesterday(open)}
          onOpenFragrance={onOpenFragrance}
          onUndo={() => undo(open)}
          onCollapse={() =>
            open.day < today
              ? update(() => ({ choice: undefined, lateId: undefined }))
              : collapse(open.id)
          }
          onAnother={() => show(null)}
        />
      )}
      {commands.failure && (
        <Notice style={card.notice} tone="error" message={commands.failure.message} />
      )}
      {lastStep && !open && (
        <ReversibleLine
          message={lastStep.message}
          action={'undone' in lastStep ? 'Put it back' : 'Undo'}
          onPress={() => takeBack(lastStep)}
        />
      )}
      {toRate && (
        <YesterdaysWear
          key={toRate.id}
          wear={toRate}
          today={today}
          onChange={(change) => review(toRate.id, change)}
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
