import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Text } from '../../ui/text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useLiveEstimate } from './live-estimate';

interface ResultLinkProps {
  isSaved: boolean;
  onPress(): void;
}

/**
 * The taxable gain in a phone's footer, where it stays visible while the price is edited. It is hidden until the
 * estimate is saved or the exclusion card is answered, so that the questions are seen before any result.
 */
export function ResultLink({ isSaved, onPress }: ResultLinkProps): ReactNode {
  const colors = useColors();
  const { sale, result, blockingProblem } = useLiveEstimate();
  const hasSeenQuestions = isSaved || sale.ownershipUseMet || sale.circumstances.movingReason !== null;
  if (!hasSeenQuestions || blockingProblem || result.kind === 'referral') return null;
  return (
    <Touchable accessibilityHint="Scrolls to the full result" onPress={onPress} style={styles.link}>
      <Row gap="xs">
        <Text variant="caption" maxFontSize={18}>
          Taxable gain
        </Text>
        <Icon glyph={ChevronRight} size={16} />
      </Row>
      <Money variant="heading" maxFontSize={26} cents={result.taxableCents} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    marginLeft: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
