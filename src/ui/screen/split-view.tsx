import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { CoveredEdges } from '../theme/insets';
import { makeStyles } from '../theme/theme';
import { size } from '../theme/tokens';
import { useWide } from '../theme/use-wide';
import type { ScreenHeaderProps } from './screen-header';
import { useAndroidBack } from './use-android-back';

interface Pane {
  besideList: boolean;
  back?: ScreenHeaderProps['back'];
}

const PaneContext = createContext<Pane>({ besideList: false });

export function usePane(): Pane {
  return use(PaneContext);
}

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
  /**
   * Give it while something is selected. If the window then narrows, the detail fills it, with
   * this as its way back. Without it a narrow window shows only the list.
   */
  closeDetail?: ScreenHeaderProps['back'];
  /** The way back beside the list, for a pane that has more to show than a placeholder. */
  closePane?: ScreenHeaderProps['back'];
  /** Keeps the detail mounted, out of sight, in a window that has no room for it. */
  keepDetail?: boolean;
}

/** Both sides keep their place in the tree at every width, so rotating keeps their state. */
export function SplitView({
  list,
  detail,
  closeDetail,
  closePane,
  keepDetail,
}: SplitViewProps): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const covered = use(CoveredEdges);
  const back = wide ? closePane : closeDetail;
  useAndroidBack(back?.onPress);
  return (
    <View style={styles.split}>
      <View style={wide ? styles.listPane : back ? styles.hiddenList : styles.whole}>
        <CoveredEdges value={wide ? { ...covered, right: 0 } : covered}>{list}</CoveredEdges>
      </View>
      {(wide || back || keepDetail) && (
        <View style={wide ? styles.detailPane : back ? styles.whole : styles.hidden}>
          <PaneContext value={{ besideList: wide, back }}>{detail}</PaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  hidden: { display: 'none' },
  // In a browser, rows that are not laid out measure nothing, and a list would mount them all.
  hiddenList: Platform.select<ViewStyle>({
    web: {
      position: 'absolute',
      width: size.listPane,
      maxWidth: '100%',
      height: '100%',
      visibility: 'hidden',
    } as ViewStyle,
    default: { display: 'none' },
  }),
  listPane: { width: size.listPane, borderRightWidth: 1, borderColor: colors.hairline },
  detailPane: { flex: 1, backgroundColor: colors.surface },
}));
