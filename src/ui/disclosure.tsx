import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { SPACE, useColors } from './theme';
import { Touchable } from './touchable';

interface DisclosureProps {
  title: string;
  detail?: string;
  initiallyOpen?: boolean;
  children: ReactNode;
}

/** Keeps what few owners need behind one line. */
export function Disclosure({ title, detail, initiallyOpen = false, children }: DisclosureProps): ReactNode {
  const colors = useColors();
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <Column>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <Column gap="none" fill>
          <Text strong color={colors.primary}>
            {title}
          </Text>
          {detail !== undefined && <Text variant="secondary">{detail}</Text>}
        </Column>
        <Icon glyph={open ? ChevronUp : ChevronDown} color={colors.primary} />
      </Touchable>
      {open && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
