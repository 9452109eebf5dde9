import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CoveredEdges } from './insets';
import { makeStyles } from './theme';
import { size } from './tokens';
import { useWide } from './use-wide';

const DetailPane = createContext(false);

export function useInDetailPane(): boolean {
  return use(DetailPane);
}

interface SplitViewProps {
  list: ReactNode;
  /** Shown only on a wide window. */
  detail: ReactNode;
}

/** The list keeps its place in the tree at every width, so rotating keeps its state. */
export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const covered = use(CoveredEdges);
  const listEdges = useMemo(() => (wide ? { ...covered, right: 0 } : covered), [covered, wide]);
  return (
    <View style={styles.split}>
      <View style={wide ? styles.listPane : styles.whole}>
        <CoveredEdges value={listEdges}>{list}</CoveredEdges>
      </View>
      {wide && (
        <View style={styles.detailPane}>
          <DetailPane value>{detail}</DetailPane>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  listPane: { width: size.listPane, borderRightWidth: 1, borderColor: colors.hairline },
  detailPane: { flex: 1, backgroundColor: colors.surface },
}));
