import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

import { Icon } from '../../ui/icon';
import { Column, useIsWide } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';

/** The whole window takes a drop, so the whole window says so. */
export function DropHint({ dragging }: { dragging: boolean }): ReactNode {
  const { positive, primary } = useColors();
  return (
    <>
      {useIsWide() && <Text variant="secondary">Or drop photos and PDFs anywhere on this page.</Text>}
      {dragging && (
        <Portal>
          <Column
            align="center"
            justify="center"
            style={[styles.cover, { backgroundColor: positive.fill, borderColor: primary }]}
          >
            <Icon glyph={Upload} color={positive.ink} size={48} />
            <Text variant="title" center color={positive.ink}>
              Drop to add
            </Text>
          </Column>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    flex: 1,
    margin: SPACE.sm,
    opacity: 0.94,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
