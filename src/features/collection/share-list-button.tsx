import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ShortList } from '@/components/jobs/short-list';
import { listLine } from '@/domain/tidy/plain-list';
import { describeFailure } from '@/platform/errors';
import { shareText } from '@/platform/files';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { listForSharing } from '@/store/tidy/queries';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { toast } from '@/ui/messages/toast';
import { Card } from '@/ui/layout/layout';
import { Sheet, useSheet } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

interface ListProps {
  ids: string[];
  onShare: (text: string) => void;
}

function PlainList({ ids, onShare }: ListProps): ReactElement | null {
  const format = useFormat();
  const containers = useLiveQuery(listForSharing, ids);
  if (!containers) return null;
  const text = (): string => containers.map((one) => listLine(one, format)).join('\n');
  return (
    <>
      <Text preset="callout" tone="secondary">
        Only these lines are shared, with none of your notes, tags or ratings.
      </Text>
      <Card>
        <ShortList
          items={containers}
          renderItem={(container, index) => (
            <Text key={index} preset="callout" style={styles.line}>
              {listLine(container, format)}
            </Text>
          )}
        />
      </Card>
      <Button icon="share" label="Share" onPress={() => onShare(text())} />
    </>
  );
}

/** Shows the selection as a plain list, and hands it to the system's share sheet. */
export function ShareListButton({ ids }: { ids: string[] }): ReactElement {
  const subject = useFormat().count(ids.length, 'fragrance');
  const sheet = useSheet();

  function share(text: string): void {
    shareText('Fragrances', text).catch((error: unknown) =>
      toast(describeFailure(error, 'The list couldn’t be shared.'), 'error'),
    );
  }

  return (
    <>
      <IconButton
        icon="share"
        label="Share list"
        disabled={ids.length === 0}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={`Share ${subject}`}>
        <PlainList ids={ids} onShare={(text) => sheet.close(() => share(text))} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: space.xs } });
