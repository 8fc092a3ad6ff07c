import Calculator from 'lucide-react-native/icons/calculator';
import Files from 'lucide-react-native/icons/files';
import House from 'lucide-react-native/icons/house';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { useIsWide } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MAX_WIDTH, SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsKeyboardVisible } from '../../ui/use-is-keyboard-visible';

export const TABS = [
  { name: 'index', title: 'Overview', icon: House },
  { name: 'documents', title: 'Documents', icon: Files },
  { name: 'sale', title: 'Sale estimate', icon: Calculator },
  { name: 'export', title: 'Export', icon: Share },
];

export function TabBar({ current, onSelect }: { current?: string; onSelect(name: string): void }): ReactNode {
  const colors = useColors();
  const wide = useIsWide();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible && !wide) return null;
  const edge = wide ? styles.top : [styles.bottom, { backgroundColor: colors.surface }];
  return (
    <View style={[edge, { borderColor: colors.hairline }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, title, icon }) => {
          const selected = name === current;
          const ink = selected ? colors.primary : colors.secondaryText;
          const marker = { borderColor: selected ? colors.primary : 'transparent' };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => onSelect(name)}
              style={[wide ? styles.topTab : styles.bottomTab, marker]}
            >
              <Icon glyph={icon} color={ink} />
              <Text variant={wide ? 'body' : 'caption'} strong={selected} color={ink} center>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { borderBottomWidth: 1 },
  bottom: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', width: '100%', maxWidth: MAX_WIDTH.wide, alignSelf: 'center' },
  topTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 3,
  },
  bottomTab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 3,
  },
});
