import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollViewInstance } from 'react-native';

import { Scroller } from '../layout/scroller';
import { useScreenInsets } from '../theme/insets';
import { makeStyles } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { Loading } from './empty-state';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { usePane } from './split-view';

interface ScreenProps extends ScreenHeaderProps {
  /** Stays under the header, within the margins: a search bar, a segmented control. */
  toolbar?: ReactNode;
  /** A scrolling screen sets margins and gaps. One that holds a List sets neither. */
  scroll?: boolean;
  /** It holds no control, so a keyboard must be able to focus the page itself to scroll it. */
  textOnly?: boolean;
  /** Lifts the readable width, for a screen that lays out its own columns. */
  fullWidth?: boolean;
  /** Its records are still being read. */
  loading?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollViewInstance>;
  children?: ReactNode;
}

export function Screen({
  toolbar,
  scroll = true,
  textOnly,
  fullWidth,
  loading,
  footer,
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useScreenInsets();
  const { besideList: inPane, back } = usePane();
  const column = inPane ? styles.pane : !fullWidth && styles.readable;
  return (
    // Edge-to-edge Android no longer resizes the window, so it needs the padding as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[
        styles.fill,
        !inPane && styles.page,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={column}>
        <ScreenHeader {...header} back={header.back ?? back} />
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      </View>
      {scroll ? (
        <Scroller
          ref={scrollRef}
          tabIndex={textOnly ? 0 : undefined}
          contentContainerStyle={[
            styles.content,
            column,
            { paddingBottom: space.xl + (footer ? 0 : bottom) },
          ]}
        >
          {loading ? <Loading /> : children}
        </Scroller>
      ) : (
        <View style={[styles.fill, column]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footerBar, { paddingBottom: bottom }]}>
          <View style={[styles.footer, column]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  page: { backgroundColor: colors.page },
  readable: { width: '100%', maxWidth: size.readable, alignSelf: 'center' },
  pane: { width: '94%', maxWidth: size.wide, alignSelf: 'center' },
  toolbar: { paddingHorizontal: space.margin, paddingBottom: space.sm, gap: space.sm },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.margin,
    paddingTop: space.sm,
    gap: space.margin,
  },
  footerBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.hairline },
  footer: { paddingHorizontal: space.margin, paddingVertical: space.md, gap: space.sm },
}));
