import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DemoRibbon } from './DemoRibbon';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { createStyles } from './theme';
import { sizes, spacing } from './tokens';
import { useFormLayout } from './useFormLayout';
import { useLayout } from './useLayout';

export interface ScreenProps extends ScreenHeaderProps {
  /** Drawn on the header, below the title. */
  headerContent?: ReactNode;
  /** Shows the DEMO ribbon outside Demo mode too. */
  isDemoRecord?: boolean;
  /** The left pane in a two-pane layout; otherwise it precedes `children`. */
  aside?: ReactNode;
  /** In a single pane, keeps `aside` in view above the scrolling content, unless a form needs the room. */
  isAsidePinned?: boolean;
  /** Pinned to the bottom; holds the primary action. */
  footer?: ReactNode;
  /**
   * `scroll`: padded and scrolling. `form`: also keeps the focused input above the keyboard, with the footer if it fits.
   * `fixed`: fills the screen without padding, for content that scrolls itself or must not scroll.
   */
  mode?: 'scroll' | 'form' | 'fixed';
  children: ReactNode;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.header },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  aside: { flex: 1, borderRightWidth: 1, borderColor: colors.border },
  pinnedAside: {
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  centered: { justifyContent: 'center', backgroundColor: colors.surface },
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  shortContent: { paddingTop: spacing.sm, gap: spacing.md },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  shortFooterContent: { paddingVertical: spacing.sm },
}));

/** The frame of every screen: header, DEMO ribbon, safe area, keyboard handling and the tablet's two panes. */
export function Screen({
  headerContent,
  isDemoRecord,
  aside,
  isAsidePinned,
  footer,
  mode = 'scroll',
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isTwoPane, isShort } = useLayout();
  const hasAsidePane = isTwoPane && Boolean(aside);
  const requestsPinnedAside = Boolean(isAsidePinned) && !hasAsidePane;
  const { canPinAside, canLiftFooter, caretOffset, getLayoutHandler } = useFormLayout(
    mode === 'form',
    requestsPinnedAside,
  );
  const hasPinnedAside = requestsPinnedAside && canPinAside;

  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = { paddingBottom: insets.bottom + spacing.lg };
  const scrollProps = {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.column, styles.content, isShort && styles.shortContent, !footer && bottomInset],
  } satisfies ScrollView['props'];
  const content = (
    <>
      {!hasAsidePane && !hasPinnedAside && aside}
      {children}
    </>
  );
  const footerBar = footer ? (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View
        style={[styles.column, styles.footerContent, isShort && styles.shortFooterContent]}
        onLayout={getLayoutHandler('footer')}
      >
        {footer}
      </View>
    </View>
  ) : null;

  return (
    <View style={styles.screen}>
      <View role="banner" style={[styles.header, sideInsets, { paddingTop: insets.top }]}>
        <DemoRibbon isDemoRecord={isDemoRecord} />
        <ScreenHeader {...headerProps} />
        {headerContent}
      </View>
      <View role="main" style={[styles.panes, sideInsets]}>
        {hasAsidePane && (
          <ScrollView
            {...scrollProps}
            style={styles.aside}
            contentContainerStyle={[
              styles.column,
              styles.content,
              isShort && styles.shortContent,
              bottomInset,
              isAsidePinned && styles.centered,
            ]}
          >
            {aside}
          </ScrollView>
        )}
        <View style={styles.pane} onLayout={getLayoutHandler('pane')}>
          {hasPinnedAside && (
            <View style={styles.pinnedAside} onLayout={getLayoutHandler('pinnedAside')}>
              {aside}
            </View>
          )}
          {mode === 'scroll' && <ScrollView {...scrollProps}>{content}</ScrollView>}
          {mode === 'form' && (
            <KeyboardAwareScrollView {...scrollProps} bottomOffset={caretOffset}>
              {content}
            </KeyboardAwareScrollView>
          )}
          {mode === 'fixed' && (
            <View style={[styles.pane, !footer && { paddingBottom: insets.bottom }]}>{content}</View>
          )}
          {mode === 'form' ? (
            <KeyboardStickyView enabled={canLiftFooter} offset={{ opened: insets.bottom }}>
              {footerBar}
            </KeyboardStickyView>
          ) : (
            footerBar
          )}
        </View>
      </View>
      <DoubleTapGuard key={String(isFocused)} />
    </View>
  );
}
