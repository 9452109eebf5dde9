import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useReadDetail } from '@/components/fragrance/use-read-detail';
import type { Overview } from '@/store/journal/overview';
import { Button, type ButtonProps } from '@/ui/controls/button';
import { Column, Row } from '@/ui/layout/layout';
import { space } from '@/ui/theme/tokens';

import { Journal } from './journal/journal';
import { LayeredWith, OtherContainers } from './journal/related';
import { FragranceFacts } from './overview/fragrance-facts';
import { Hero } from './overview/hero';
import { RateOffer, StockNotice } from './overview/notices';
import { OwnRating } from './overview/own-rating';

interface Props {
  overview: Overview;
  /** Without this, it ends with the journal. */
  whole: boolean;
  /** Given for the large layout, which has no header to hold it and Edit. */
  menu: ReactNode;
  onEdit: () => void;
  onCorrect: () => void;
  onDecant: () => void;
  onOpen: (id: string) => void;
}

export function AboveLedger(props: Props): ReactElement {
  const { overview, whole, menu, onEdit, onCorrect, onDecant, onOpen } = props;
  const { fragrance, usage } = overview;
  const readDetail = useReadDetail();
  const open = (id: string): void => void readDetail(id).then(() => onOpen(id));
  const large = Boolean(menu);
  const logWear = (): void => router.navigate(`/wears/new?fragranceId=${fragrance.id}`);
  const actions: ButtonProps[] = [
    { label: 'Log wear', icon: 'add', variant: 'primary', onPress: logWear },
    { label: 'Add correction', icon: 'correction', onPress: onCorrect },
    { label: 'Decant', icon: 'decant', onPress: onDecant },
    ...(large ? [{ label: 'Edit', icon: 'edit', onPress: onEdit } as const] : []),
  ];

  return (
    <Column gap="margin" style={[styles.overview, large && styles.large]}>
      <Column>
        <Hero fragrance={fragrance} pace={usage} large={large} corner={menu} />
        <OwnRating fragrance={fragrance} />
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
      </Column>
      <RateOffer {...overview} />
      <StockNotice fragrance={fragrance} onCorrect={onCorrect} onEdit={onEdit} />
      <FragranceFacts fragrance={fragrance} columns={large ? 4 : 3} />
      <Journal {...overview} />
      {whole && <LayeredWith {...overview} onOpen={open} />}
      {whole && <OtherContainers {...overview} onOpen={open} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: space.margin, paddingBottom: space.margin },
  large: { paddingTop: space.xxl },
  action: { paddingHorizontal: space.md },
});
