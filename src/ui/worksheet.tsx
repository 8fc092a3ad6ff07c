import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMoney, hasCents } from '../core/money';
import { WORKSHEET_SIGNS, type WorksheetLine } from '../core/worksheet';
import { Column, Divider, Row } from './layout';
import { LargeMoney, Money, useFittingFontSize } from './money';
import { Heading, Text } from './text';
import { RADIUS, ROW_LABEL_STYLE, SPACE, useColors } from './theme';
import { Touchable } from './touchable';

interface WorksheetProps {
  lines: readonly WorksheetLine[];
  /** Inside a `FigureCard`. */
  onHero?: boolean;
}

/** Label, sign, amount, a rule, the total. Tapping a line explains it. */
export function Worksheet({ lines, onHero }: WorksheetProps): ReactNode {
  const showCents = lines.some((line) => hasCents(line.amountCents ?? 0));
  return (
    <View>
      {lines.map(({ key, ...line }) => (
        <Line key={key} {...line} onHero={onHero} showCents={showCents} />
      ))}
    </View>
  );
}

interface LineProps extends Omit<WorksheetLine, 'key'>, Pick<WorksheetProps, 'onHero'> {
  showCents: boolean;
}

const Line = memo(function Line({ onHero, showCents, ...line }: LineProps): ReactNode {
  const colors = useColors();
  const inks = onHero ? colors.hero : { ink: colors.text, softInk: colors.secondaryText, rule: colors.outline };
  const [explained, setExplained] = useState(false);
  const total = line.role === 'total';
  const color = line.role === 'note' ? inks.softInk : inks.ink;
  const sign = WORKSHEET_SIGNS[line.role];
  // Every line reserves room for a sign, so that amounts of equal length have equal size.
  const maxFontSize = useFittingFontSize(`+${formatMoney(line.amountCents ?? 0, showCents)}`);
  return (
    <>
      {total && <Divider color={inks.rule} />}
      <Touchable aria-expanded={explained} onPress={() => setExplained(!explained)} style={styles.line}>
        <Text strong={total} color={color} style={[styles.label, { textDecorationColor: inks.rule }]}>
          {line.label}
        </Text>
        <Row style={styles.amount}>
          {sign !== undefined && line.amountCents !== null && (
            <Text color={inks.softInk} maxFontSize={maxFontSize}>
              {sign}
            </Text>
          )}
          <Money
            cents={line.amountCents}
            showCents={showCents}
            strong={total}
            color={color}
            maxFontSize={maxFontSize}
          />
        </Row>
      </Touchable>
      {explained && (
        <Text variant="secondary" color={inks.softInk} style={[styles.explanation, { borderColor: inks.rule }]}>
          {line.source === undefined ? line.explanation : `${line.explanation} (${line.source})`}
        </Text>
      )}
    </>
  );
});

interface FigureCardProps {
  label: string;
  cents: number | null;
  /** Its arithmetic: a `Worksheet` with `onHero`, or text in the `hero` inks. */
  children?: ReactNode;
}

/** A screen's one large figure. */
export function FigureCard({ label, cents, children }: FigureCardProps): ReactNode {
  const { hero } = useColors();
  return (
    <Column gap="sm" role="group" aria-label={label} style={[styles.card, { backgroundColor: hero.fill }]}>
      <Column gap="none" align="flex-start">
        <Heading variant="body" color={hero.softInk}>
          {label}
        </Heading>
        <LargeMoney variant="figure" cents={cents} color={hero.ink} />
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  // The underline marks the label as tappable.
  label: { ...ROW_LABEL_STYLE, textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  amount: { marginLeft: 'auto' },
  explanation: { marginBottom: SPACE.sm, paddingLeft: SPACE.sm, borderLeftWidth: 2 },
  card: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 12, borderRadius: RADIUS.card },
});
