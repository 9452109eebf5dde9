import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FragrancePicker } from '@/components/fragrance/fragrance-picker';
import type { Day } from '@/domain/model';
import type { Offer } from '@/domain/wears/offers';
import type { WearDraft } from '@/domain/wears/wears';
import { newId } from '@/platform/ids';
import { useFormat } from '@/store/react/settings-provider';
import type { Offered } from '@/store/today/today';
import { Button } from '@/ui/controls/button';
import { Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

import { OfferChoice } from './offer-choice';
import { whyEmpty, whyOffered } from './offer-words';
import { SuggestionChip } from './suggestion-chip';

const ROOM_FOR_EVERY_KIND = 1120;

interface Props extends Offered {
  today: Day;
  onChangeOffer: (offer: Offer) => void;
  onLog: (id: string, draft: WearDraft) => Promise<void>;
}

export function Invitation({
  offer,
  suggestions,
  today,
  onChangeOffer,
  onLog,
}: Props): ReactElement {
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const spread = width >= ROOM_FOR_EVERY_KIND * fontScale;
  // One id for as long as the offer is shown, so that a second tap finds it taken.
  const [id] = useState(newId);
  const [finding, setFinding] = useState(false);

  function log(layers: { fragrance: { id: string }; sprays: number }[]): Promise<void> {
    return onLog(id, {
      layers: layers.map(({ fragrance, sprays }) => ({ fragranceId: fragrance.id, sprays })),
      when: null,
      occasion: null,
      rating: null,
      longevityHours: null,
      notes: '',
    });
  }

  return (
    <View style={styles.invitation}>
      <Row style={styles.header}>
        <Text preset="heading" heading={2} style={styles.title}>
          Today
        </Text>
        <OfferChoice offer={offer} spread={spread} onChange={onChangeOffer} />
        <Button
          small
          variant="text"
          icon="search"
          label="Find"
          aria-label="Find…"
          onPress={() => setFinding(true)}
          style={styles.find}
        />
      </Row>
      {suggestions.length > 0 ? (
        <ScrollView
          // Another offer starts at its first chip.
          key={`${offer.kind} ${offer.tag}`}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {suggestions.map((suggestion) => (
            <SuggestionChip
              key={suggestion.key}
              layers={suggestion.layers}
              why={whyOffered(suggestion, offer.kind, format, today)}
              alone={suggestions.length === 1}
              onLog={() => log(suggestion.layers)}
            />
          ))}
        </ScrollView>
      ) : (
        <Text preset="callout" tone="secondary" style={styles.empty}>
          {whyEmpty(offer)}
        </Text>
      )}
      <FragrancePicker
        open={finding}
        title="What are you wearing?"
        onClose={() => setFinding(false)}
        onPick={(fragrance) => log([{ fragrance, sprays: fragrance.usualSprays }])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: { paddingTop: 6, paddingBottom: space.md, gap: space.xs },
  header: { paddingHorizontal: space.lg, rowGap: 0 },
  // The serif sits high in its line.
  title: { flexShrink: 0, paddingTop: space.xs, paddingRight: space.xs },
  find: { marginLeft: 'auto' },
  chips: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md },
  empty: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
