import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useGoBack } from '@/components/navigation/use-go-back';
import type { Occasion } from '@/domain/model';
import { useOccasions } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import {
  addOccasion,
  moveOccasion,
  removeOccasion,
  renameOccasion,
} from '@/store/settings/commands';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';

import { EditSheet } from './edit-sheet';
import { OccasionRow } from './occasion-row';

export function OccasionsScreen(): ReactElement {
  const goBack = useGoBack('/settings');
  const occasions = useOccasions();
  const { run, failure } = useCommands();
  // An occasion without an id is a new one.
  const [edited, setEdited] = useState<{ id?: string; label: string }>();
  const [removed, setRemoved] = useState<Occasion>();

  async function remove(): Promise<void> {
    if (removed) await run(removeOccasion, removed.id);
    setRemoved(undefined);
  }

  return (
    <Screen
      title="Occasions"
      back={{ label: 'Settings', onPress: goBack }}
      toolbar={failure && <Notice tone="error" message={failure.message} />}
      footer={<Button label="Add occasion" icon="add" onPress={() => setEdited({ label: '' })} />}
    >
      <Text preset="callout" tone="secondary">
        Offered in this order when you log a wear. Past wears keep the occasion that they were
        logged with.
      </Text>
      {occasions.length === 0 && (
        <EmptyState icon="tag" title="No occasions" message="Add the ones that you dress for." />
      )}
      <View>
        {occasions.map((occasion, index) => (
          <OccasionRow
            key={occasion.id}
            label={occasion.label}
            first={index === 0}
            last={index === occasions.length - 1}
            onRename={() => setEdited(occasion)}
            onMove={(by) => run(moveOccasion, occasion.id, by)}
            onRemove={() => setRemoved(occasion)}
          />
        ))}
      </View>
      {edited && (
        <EditSheet
          title={edited.id ? 'Rename occasion' : 'New occasion'}
          initial={edited.label}
          field={{ label: 'Occasion' }}
          save={(store, label) =>
            edited.id ? renameOccasion(store, edited.id, label) : addOccasion(store, label)
          }
          onClose={() => setEdited(undefined)}
        />
      )}
      <ConfirmSheet
        open={removed !== undefined}
        title={`Remove “${removed?.label}”?`}
        message="It is no longer offered. Past wears keep it."
        confirmLabel="Remove"
        danger
        onConfirm={remove}
        onClose={() => setRemoved(undefined)}
      />
    </Screen>
  );
}
