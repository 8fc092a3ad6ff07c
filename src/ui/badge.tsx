import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Replace from 'lucide-react-native/icons/replace';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STANDING_LABELS, type Standing } from '../core/records/expense';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { SPACE, useColors, type Tone } from './theme';

interface BadgeProps {
  label: string;
  icon: Glyph;
  tone: Tone;
}

export const Badge = memo(function Badge({ label, icon, tone }: BadgeProps): ReactNode {
  const { fill, ink } = useColors()[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon glyph={icon} color={ink} size={14} />
      <Text variant="caption" strong color={ink}>
        {label}
      </Text>
    </View>
  );
});

const STANDING_LOOKS: Record<Standing, Omit<BadgeProps, 'label'>> = {
  improvement: { icon: TrendingUp, tone: 'positive' },
  repair: { icon: Wrench, tone: 'neutral' },
  unsure: { icon: CircleHelp, tone: 'caution' },
  replaced: { icon: Replace, tone: 'neutral' },
};

export function StandingBadge({ standing }: { standing: Standing }): ReactNode {
  const label = STANDING_LABELS[standing];
  return <Badge {...STANDING_LOOKS[standing]} label={standing === 'improvement' ? label : `${label}, not counted`} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: SPACE.sm,
  },
});
