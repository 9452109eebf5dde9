import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OFFER_KINDS, type Offer, type OfferKind } from '@/domain/wears/offers';
import { listTags } from '@/store/fragrances/vocabulary';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/graphics/icon';
import { Divider, Row } from '@/ui/layout/layout';
import { Sheet } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

import { TagChoices } from '@/components/fragrance/tag-choices';
import { TextTabs } from '@/ui/controls/text-tabs';
import { OFFER_WORDS, offerLabel } from './offer-words';
import { Pill } from '../pill';

interface Props {
  offer: Offer;
  /** There is room to show every kind at once. */
  spread: boolean;
  onChange: (offer: Offer) => void;
}

export function OfferChoice({ offer, spread, onChange }: Props): ReactElement {
  const [sheet, setSheet] = useState<'kinds' | 'tags' | null>(null);
  const close = (): void => setSheet(null);

  function change(next: Offer): void {
    close();
    onChange(next);
  }

  function choose(kind: OfferKind): void {
    // The row has no Change button, so there the chosen tag is its own.
    const again = spread && offer.kind === 'tag';
    if (kind === 'tag' && (offer.tag === null || again)) setSheet('tags');
    else change({ ...offer, kind });
  }

  return (
    <>
      {spread ? (
        <TextTabs
          label="Offer me"
          value={offer.kind}
          onChange={choose}
          options={OFFER_KINDS.map((kind) => ({
            value: kind,
            label: offerLabel({ ...offer, kind }),
            icon: kind === 'tag' ? 'tag' : undefined,
          }))}
          style={styles.tabs}
        />
      ) : (
        <Pill
          describedByLabel
          aria-label="Offer me…"
          label={offerLabel(offer)}
          onPress={() => setSheet('kinds')}
        />
      )}
      <Sheet open={sheet === 'kinds'} title="Offer me" onClose={close}>
        <Kinds offer={offer} onChoose={choose} onChangeTag={() => setSheet('tags')} />
      </Sheet>
      <Sheet open={sheet === 'tags'} title="Pin a tag" onClose={close}>
        <Tags offer={offer} onChange={change} />
      </Sheet>
    </>
  );
}

interface KindsProps extends Pick<Props, 'offer'> {
  onChoose: (kind: OfferKind) => void;
  onChangeTag: () => void;
}

function Kinds({ offer, onChoose, onChangeTag }: KindsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Offer me">
      {OFFER_KINDS.map((kind, index) => {
        const chosen = kind === offer.kind;
        const pinned = kind === 'tag' && offer.tag !== null;
        const label = offerLabel({ ...offer, kind });
        const detail = pinned ? 'Your pinned tag' : OFFER_WORDS[kind].detail;
        return (
          <View key={kind}>
            {index > 0 && <Divider />}
            <Row wrap={false} gap="md">
              <Touchable
                role="radio"
                aria-checked={chosen}
                aria-label={label}
                accessibilityHint={detail}
                onPress={() => onChoose(kind)}
                style={styles.kind}
              >
                <View style={styles.words}>
                  <Row wrap={false} gap="xs">
                    {kind === 'tag' && <Icon name="tag" size={16} />}
                    <Text strong={chosen} style={styles.words}>
                      {label}
                    </Text>
                  </Row>
                  <Text preset="meta">{detail}</Text>
                </View>
                {chosen && <Icon name="check" tone="accent" />}
              </Touchable>
              {pinned && <Button variant="text" label="Change" onPress={onChangeTag} />}
            </Row>
          </View>
        );
      })}
    </View>
  );
}

function tagHelp(tags: readonly string[] | undefined, pinned: string | null): string {
  if (tags?.length !== 0)
    return 'Today will offer what has this tag. Tap the pinned one to unpin it.';
  if (pinned !== null) return 'Nothing has this tag any more. Tap it to unpin it.';
  return 'Nothing has a tag yet. Select some fragrances in the list, tap Change tags, and pin that tag here.';
}

function Tags({ offer, onChange }: Pick<Props, 'offer' | 'onChange'>): ReactElement {
  const tags = useLiveQuery(listTags);
  const unpinned: Offer = { kind: offer.kind === 'tag' ? 'recent' : offer.kind, tag: null };
  return (
    <>
      <Text tone="secondary">{tagHelp(tags, offer.tag)} </Text>
      <TagChoices
        label="Tags"
        tags={tags ?? []}
        chosen={offer.tag === null ? [] : [offer.tag]}
        onChange={(chosen) =>
          onChange(chosen.length > 0 ? { kind: 'tag', tag: chosen.at(-1)! } : unpinned)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, flexBasis: scalable(200) },
  kind: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
