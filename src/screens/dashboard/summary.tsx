import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ExpenseFilter } from '../../core/dashboard/expense-list';
import type { Overview } from '../../core/dashboard/overview';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { SPACE } from '../../ui/theme';
import { FigureCard, Worksheet } from '../../ui/worksheet';
import { AttentionBanner } from '../shared/attention-banner';
import { IncompleteNotice } from '../shared/incomplete-notice';
import { SyncLine } from '../shared/sync-line';
import { ImprovementsChart } from './improvements-chart';
import { Shortcuts } from './shortcuts';
import { ToDoCard } from './to-do-card';

export interface SummaryProps {
  overview: Overview;
  showChart: boolean;
  onShow(only: Partial<ExpenseFilter>): void;
}

export const Summary = memo(function Summary({ overview, showChart, onShow }: SummaryProps): ReactNode {
  const { records, basis, toDo } = overview;
  return (
    <Column style={styles.summary}>
      <AttentionBanner />
      <IncompleteNotice />
      <Column gap="none">
        <FigureCard label="Adjusted basis" cents={basis.adjustedBasisCents}>
          <Worksheet onHero lines={basis.lines.filter((line) => line.key !== 'adjusted-basis')} />
        </FigureCard>
        <SyncLine />
        <Shortcuts propertyId={records.property.id} />
      </Column>
      <ToDoCard overview={overview} onShow={onShow} />
      {toDo.problems.size > 0 && (
        <Notice
          tone="caution"
          message={`${countOf(toDo.problems.size, 'expense has', 'expenses have')} a date that does not fit, or too many documents.`}
        >
          <Button label="Check them" onPress={() => onShow({ showing: 'to_check' })} />
        </Notice>
      )}
      {showChart && basis.improvements.count > 0 && (
        <ImprovementsChart improvements={basis.improvements} onShow={onShow} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  summary: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
