import { useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { adjustedBasis } from '../../core/basis/adjusted-basis';
import { yearOf } from '../../core/dates';
import { PROPERTY_TYPE_LABELS } from '../../core/records/property';
import type { PropertyRecords } from '../../core/records/property-records';
import { countOf } from '../../core/text';
import { Icon } from '../../ui/icon';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { LargeMoney } from '../../ui/money';
import { Text } from '../../ui/text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export const PropertyCard = memo(function PropertyCard({ records }: { records: PropertyRecords }): ReactNode {
  const router = useRouter();
  const colors = useColors();
  const { property, unreadableCount } = records;
  const basis = adjustedBasis(records);
  return (
    <Card flush>
      <Touchable onPress={() => router.push(`/homes/${property.id}`)} style={styles.card}>
        <Row gap="md">
          <View style={[styles.tile, { backgroundColor: colors.positive.fill }]}>
            <Icon glyph={property.type === 'condo' ? Building : House} color={colors.positive.ink} size={24} />
          </View>
          <Column gap="none" fill>
            <Text variant="heading">{property.nickname}</Text>
            <Text variant="secondary">
              {property.address ?? `${PROPERTY_TYPE_LABELS[property.type]}, since ${yearOf(property.purchaseDate)}`}
            </Text>
          </Column>
          <Icon glyph={ChevronRight} />
        </Row>
        <Divider />
        <Row wrap justify="space-between" align="flex-end">
          <Column gap="none" align="flex-start">
            <Text variant="secondary">{unreadableCount > 0 ? 'Adjusted basis (incomplete)' : 'Adjusted basis'}</Text>
            <LargeMoney variant="title" cents={basis.adjustedBasisCents} color={colors.primary} />
          </Column>
          <Text variant="secondary">{countOf(basis.improvements.count, 'improvement')}</Text>
        </Row>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.md, borderRadius: RADIUS.card },
  tile: { padding: 12, borderRadius: RADIUS.control },
});
