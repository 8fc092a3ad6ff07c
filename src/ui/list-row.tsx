import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Card, Column, Divider, Row } from './layout';
import { Text } from './text';
import { ROW_LABEL_STYLE, SPACE, useColors } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** Before the chevron: an amount or a badge. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress(): void;
}

/** A row that leads somewhere. */
export function ListRow({ title, detail, icon, trailing, destructive, onPress }: ListRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row wrap fill gap="xs" style={styles.content}>
        {icon && <Icon glyph={icon} color={destructive ? colors.error : colors.primary} />}
        <Row wrap style={styles.labels}>
          <Column gap="none" style={styles.labels}>
            <Text color={destructive ? colors.error : undefined}>{title}</Text>
            {detail !== undefined && <Text variant="secondary">{detail}</Text>}
          </Column>
          {trailing}
        </Row>
      </Row>
      <Icon glyph={ChevronRight} size={20} />
    </Touchable>
  );
}

/** A card of rows with a hairline between each. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { columnGap: SPACE.md },
  labels: ROW_LABEL_STYLE,
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.md, paddingVertical: 12 },
});
