import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface ToolTileProps {
  icon: Glyph;
  title: string;
  detail: string;
  onPress(): void;
}

export function ToolTile({ icon, title, detail, onPress }: ToolTileProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.hairline }]}
    >
      <Row>
        <Icon glyph={icon} color={colors.primary} size={20} />
        <Text strong>{title}</Text>
      </Row>
      <Text variant="caption">{detail}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '48%', padding: 12, borderWidth: 1, borderRadius: RADIUS.control },
});
