import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

export const useCardStyles = makeStyles((colors) => ({
  card: { borderRadius: radius.card },
  onSurface: { backgroundColor: colors.page },
  /** A band across the card, under a hairline. */
  band: { borderTopWidth: 1, borderColor: colors.hairline },
  /** Notices go below the controls, so that their coming moves none of them. */
  notice: { marginHorizontal: space.sm, marginBottom: space.sm },
}));
