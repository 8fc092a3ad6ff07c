import { useRouter } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Scale from 'lucide-react-native/icons/scale';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const SHORTCUTS = [
  { path: 'import', icon: FileSpreadsheet, label: 'Import', hint: 'Adds expenses from a spreadsheet' },
  { path: 'receipts', icon: Images, label: 'Receipt pile', hint: 'Adds expenses from photos' },
  { path: 'projects', icon: FolderOpen, label: 'Projects', hint: 'Gathers the bills of one job' },
  { path: 'adjustments', icon: Scale, label: 'Adjustments', hint: 'Records credits and payouts' },
];

export const Shortcuts = memo(function Shortcuts({ propertyId }: { propertyId: string }): ReactNode {
  const router = useRouter();
  const colors = useColors();
  return (
    <Row wrap gap="none" align="flex-start">
      {SHORTCUTS.map(({ path, icon, label, hint }) => (
        <Touchable
          key={path}
          accessibilityHint={hint}
          onPress={() => router.push(`/homes/${propertyId}/${path}`)}
          style={styles.shortcut}
        >
          <View style={[styles.iconBackground, { backgroundColor: colors.positive.fill }]}>
            <Icon glyph={icon} color={colors.positive.ink} />
          </View>
          <Text variant="caption" center color={colors.text}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  iconBackground: { padding: 12, borderRadius: RADIUS.card },
});
