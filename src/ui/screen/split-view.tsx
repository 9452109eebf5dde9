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
      <Side hidden={!wide && Boolean(back)} style={wide ? styles.listPane : styles.whole}>
        <CoveredEdges value={wide ? { ...covered, right: 0 } : covered}>{list}</CoveredEdges>
      </Side>
      {(wide || back || keepDetail) && (
        <Side hidden={!wide && !back} style={wide ? styles.detailPane : styles.whole}>
          <PaneContext value={{ besideList: wide, back }}>{detail}</PaneContext>
        </Side>
      )}
    </View>
  );
}

interface SideProps {
  hidden: boolean;
  style: ViewStyle;
  children: ReactNode;
}

function Side({ hidden, style, children }: SideProps): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} aria-hidden={hidden} style={hidden ? styles.hidden : style}>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  // Not `display: none`: rows that are not laid out measure nothing, and a list would mount them all.
  hidden: {
    position: 'absolute',
    width: size.listPane,
    maxWidth: '100%',
    height: '100%',
    opacity: 0,
    pointerEvents: 'none',
    // Keeps the Tab key out.
    ...(Platform.OS === 'web' && { visibility: 'hidden' }),
  },
  listPane: { width: size.listPane, borderRightWidth: 1, borderColor: colors.hairline },
  detailPane: { flex: 1, backgroundColor: colors.surface },
}));
