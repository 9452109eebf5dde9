import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/components/navigation/use-go-back';
import { useWearCommands } from '@/components/wear/use-wear-commands';
import { WearNames } from '@/components/wear/wear-names';
import { foreignZone, longDay, totalSprays, wornTime } from '@/components/wear/wear-words';
import { localTime } from '@/domain/time/days';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { getWear, type WearDetail as Wear } from '@/store/wears/queries';
import { Button } from '@/ui/controls/button';
import { Facts } from '@/ui/controls/facts';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Stars } from '@/ui/controls/stars';
import { toast } from '@/ui/messages/toast';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';
import { Column, Row } from '@/ui/layout/layout';
import { Screen } from '@/ui/screen/screen';
import type { ScreenHeaderProps } from '@/ui/screen/screen-header';
import { usePane } from '@/ui/screen/split-view';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

import { MissingWear } from '../missing-wear';
import { WornLayers } from './worn-layers';

export function WearDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack('/wears');
  return <WearDetail id={id} back={{ label: 'Back', onPress: goBack }} onDeleted={goBack} />;
}

interface Props {
  id: string;
  back?: ScreenHeaderProps['back'];
  onDeleted: () => void;
}

export function WearDetail({ id, back, onDeleted }: Props): ReactElement {
  const wear = useLiveQuery(getWear, id);
  const wears = useWearCommands();
  const [confirming, setConfirming] = useState(false);

  async function remove(): Promise<void> {
    if (!(await wears.remove(id))) return;
    setConfirming(false);
    onDeleted();
    toast('Wear deleted');
  }

  if (wear === undefined) return <Screen loading back={back} />;
  if (wear === null) return <MissingWear />;
  return (
    <Screen back={back}>
      <Heading wear={wear} />
      <Row>
        <Button
          grow
          icon="edit"
          label="Edit"
          onPress={() => router.navigate(`/wears/${id}/edit`)}
        />
        <Button
          grow
          variant="tonal"
          icon="repeat"
          label="Wear again"
          onPress={() => router.navigate(`/wears/new?again=${id}`)}
        />
      </Row>
      <Impressions wear={wear} />
      <WornLayers layers={wear.layers} />
      {wear.notes !== '' && (
        <Column gap="sm">
          <SectionHeading large title="Notes" />
          <Text preset="note" selectable testID="wear-notes">
            {wear.notes}
          </Text>
        </Column>
      )}
      <Button
        variant="dangerText"
        icon="delete"
        label="Delete wear"
        onPress={() => setConfirming(true)}
        style={styles.delete}
      />
      <ConfirmSheet
        danger
        open={confirming}
        title="Delete this wear?"
        message="Its deductions are reversed in the ledger. This can’t be undone."
        confirmLabel="Delete"
        error={wears.failure?.message}
        onConfirm={remove}
        onClose={() => setConfirming(false)}
      />
      {wears.levelSheet}
    </Screen>
  );
}

function Heading({ wear }: { wear: Wear }): ReactElement {
  const { besideList } = usePane();
  const format = useFormat();
  const zone = foreignZone(wear);
  const time = wornTime(wear, format) + (zone ? ` (${zone})` : '');
  return (
    <Column gap="xs" style={besideList && styles.besideList}>
      <Text preset="callout" tone="secondary">
        {longDay(localTime(wear.wornAt, wear.utcOffset).day, format)}
      </Text>
      <WearNames preset="title" heading={1} names={wear.layers.map((layer) => layer.fragrance)} />
      <Text preset="callout" tone="secondary">
        {time} · {totalSprays(wear.layers, format)}
      </Text>
    </Column>
  );
}

function Impressions({ wear }: { wear: Wear }): ReactElement {
  const format = useFormat();
  const { occasion, rating, longevityHours } = wear;
  const stars = rating && (
    <View accessible role="img" aria-label={format.count(rating, 'star')} style={styles.stars}>
      <Stars value={rating} size={18} />
    </View>
  );
  return (
    <Facts
      facts={[
        { label: 'Occasion', value: occasion ?? 'Not set' },
        { label: 'Rating', value: stars ?? 'Not rated' },
        {
          label: 'Longevity',
          value: longevityHours === null ? 'Not noted' : `${format.number(longevityHours)} h`,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  besideList: { paddingTop: space.lg },
  stars: { paddingVertical: 1 },
  delete: { alignSelf: 'flex-start' },
});
