import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { Heading } from './text';
import { MAX_WIDTH, SPACE, useColors } from './theme';

export type PageWidth = keyof typeof MAX_WIDTH;

export interface PageProps {
  title: string;
  onBack?(): void;
  backLabel?: string;
  /** Beside the title. */
  actions?: ReactNode;
  width?: PageWidth;
  children: ReactNode;
}

/** The window's frame: a title bar, and content kept clear of the notch, the home bar and the keyboard. */
export function Page({ title, onBack, backLabel = 'Back', actions, width = 'form', children }: PageProps): ReactNode {
  const colors = useColors();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        role="main"
        style={[styles.fill, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}
      >
        <Row gap="xs" style={[styles[width], styles.bar]}>
          {onBack && <IconButton icon={ArrowLeft} label={backLabel} onPress={onBack} />}
          <Heading level={1} numberOfLines={2} maxFontSize={28} style={onBack ? styles.fill : styles.indentedTitle}>
            {title}
          </Heading>
          {actions}
        </Row>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export interface Refresh {
  refreshing: boolean;
  onRefresh(): void;
}

export interface PageBodyProps {
  width?: PageWidth;
  /** False when the content is a list, which scrolls and pads itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  refresh?: Refresh;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function PageBody({
  width = 'form',
  scroll = true,
  scrollRef,
  refresh,
  footer,
  children,
}: PageBodyProps): ReactNode {
  const colors = useColors();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={[styles.body, { borderColor: isScrolled ? colors.hairline : 'transparent' }]}>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          refreshControl={refresh && <RefreshControl {...refresh} />}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          scrollEventThrottle={16}
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
          contentContainerStyle={[styles[width], styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, styles[width]]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { borderColor: colors.hairline }]}>
          <Column gap="sm" style={[styles[width], styles.footerContent]}>
            {footer}
          </Column>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, borderTopWidth: 1, marginTop: -1 },
  form: { width: '100%', maxWidth: MAX_WIDTH.form, alignSelf: 'center' },
  wide: { width: '100%', maxWidth: MAX_WIDTH.wide, alignSelf: 'center' },
  bar: { minHeight: 60, paddingHorizontal: SPACE.xs },
  indentedTitle: { flex: 1, marginLeft: SPACE.md - SPACE.xs },
  content: { padding: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.xl, gap: SPACE.lg },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
