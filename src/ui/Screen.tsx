import { createContext, use, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './Header';
import { createStyles, useColors } from './theme';
import { spacing } from './tokens';

/** Holds the app-wide notice, such as the Offline banner, that every screen shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

type ScreenProps = HeaderProps & {
  scroll?: boolean;
  /** Insets scrolling content from the screen's edges. */
  padded?: boolean;
  /** Enables pull to refresh. The indicator shows until a returned promise settles, or while `refreshing`. */
  onRefresh?: () => Promise<unknown> | void;
  refreshing?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
};

export function Screen({
  scroll,
  padded = true,
  onRefresh,
  refreshing = false,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);
  const bottomInset = footer || headerProps.kind === 'tab' ? 0 : insets.bottom;
  const [isAwaitingRefresh, setIsAwaitingRefresh] = useState(false);

  function refresh(): void {
    setIsAwaitingRefresh(true);
    void Promise.resolve(onRefresh?.()).finally(() => setIsAwaitingRefresh(false));
  }

  return (
    <View style={styles.screen}>
      <Header {...headerProps} />
      {banner}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, padded && styles.padded, { paddingBottom: spacing.md + bottomInset }]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing || isAwaitingRefresh}
                onRefresh={refresh}
                tintColor={colors.accent}
              />
            )
          }
          tabIndex={0}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {!!footer && <Footer>{footer}</Footer>}
    </View>
  );
}

function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>{children}</View>;
}

type FormScreenProps = HeaderProps & { footer?: ReactNode; children?: ReactNode };

/** Keeps the focused field and the footer above the keyboard. */
export function FormScreen({ footer, children, ...headerProps }: FormScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...headerProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          styles.padded,
          { paddingBottom: spacing.md + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  padded: { paddingTop: spacing.md, paddingHorizontal: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
