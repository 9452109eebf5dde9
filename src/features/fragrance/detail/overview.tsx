import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FragranceRow } from '@/components/fragrance/fragrance-row';
import { useToday } from '@/platform/use-clock';
import type { Containers } from '@/store/fragrances/containers';
import { Button, type ButtonProps } from '@/ui/controls/button';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Column, Row } from '@/ui/layout/layout';
import { space } from '@/ui/theme/tokens';

import { FragranceFacts } from './fragrance-facts';
import { Hero } from './hero';
import { StockNotice } from './stock-notice';

interface Props extends Containers {
  /** Given for the large layout, which has no header to hold it and Edit. */
  menu: ReactNode;
  onEdit: () => void;
  onCorrect: () => void;
  onDecant: () => void;
  onOpen: (id: string) => void;
}

/** All of a detail that stands above its ledger. */
export function Overview(props: Props): ReactElement {
  const { fragrance, others, menu, onEdit, onCorrect, onDecant, onOpen } = props;
  const today = useToday();
  const large = Boolean(menu);
  const logWear = (): void => router.push(`/wears/new?fragranceId=${fragrance.id}`);
  const actions: ButtonProps[] = [
    { label: 'Log wear', icon: 'add', variant: 'primary', onPress: logWear },
    { label: 'Add correction', icon: 'correction', onPress: onCorrect },
    { label: 'Decant', icon: 'decant', onPress: onDecant },
    ...(large ? [{ label: 'Edit', icon: 'edit', onPress: onEdit } as const] : []),
  ];

  return (
    <Column gap="margin" style={[styles.overview, large && styles.large]}>
      <Hero fragrance={fragrance} large={large} corner={menu} />
      <Row>
        {actions.map(({ icon, ...action }) => (
          <Button
            key={action.label}
            grow
            variant="tonal"
            icon={large ? icon : undefined}
            {...action}
            style={styles.action}
          />
        ))}
      </Row>
      <StockNotice fragrance={fragrance} onCorrect={onCorrect} onEdit={onEdit} />
      <FragranceFacts fragrance={fragrance} columns={large ? 4 : 3} />
      {others.length > 0 && (
        <View>
          <SectionHeading large title="Other containers" />
          {others.map((other, index) => (
            <FragranceRow
              key={other.id}
              bleed
              fragrance={other}
              today={today}
              divider={index < others.length - 1}
              onPress={() => onOpen(other.id)}
            />
          ))}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: space.margin, paddingBottom: space.margin },
  large: { paddingTop: space.xxl },
  action: { paddingHorizontal: space.md },
});
