import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { costCounts, recognizeCost, type CostCatalog, type CostKindInfo } from '../../core/basis/cost-catalog';
import { typedCostLabel, type TypedCostLine } from '../../core/property/property-form';
import { MAX_COST_LINES } from '../../core/records/closing-cost';
import type { TypedField } from '../../core/typed-fields';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { OptionDialog } from '../../ui/fields/option-dialog';
import { MoneyField, TextField, type TextFieldProps } from '../../ui/fields/text-field';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useServices } from './app-context';

interface CostLinesProps<Kind extends string> {
  catalog: CostCatalog<Kind>;
  /** The form's own rule for an amount, whose message is shown beside it. */
  amountRule: TypedField<unknown>;
  lines: readonly TypedCostLine<Kind>[];
  onChange(lines: TypedCostLine<Kind>[]): void;
  /** For a kind whose amount need not be in dollars. */
  renderAmount?(field: TextFieldProps, line: TypedCostLine<Kind>): ReactNode;
}

/** One side of a closing statement, line by line. Clearing an amount drops its line when the form is saved. */
export function CostLines<Kind extends string>(props: CostLinesProps<Kind>): ReactNode {
  const {
    catalog,
    amountRule,
    lines,
    onChange,
    renderAmount = (field): ReactNode => <MoneyField {...field} />,
  } = props;
  const services = useServices();
  const [adding, setAdding] = useState(false);
  const [initialLineCount] = useState(lines.length);
  const options = (Object.keys(catalog.kinds) as Kind[]).map((kind) => {
    const { label, counts, statementNames, hint } = catalog.kinds[kind];
    return { value: kind, label: counts ? label : `${label} (not counted)`, hint: statementNames.join(', ') || hint };
  });
  return (
    <Column gap="lg">
      {lines.map((line, index) => {
        const info = catalog.kinds[line.kind];
        const change = (typed: Partial<TypedCostLine<Kind>>): void =>
          onChange(lines.map((each) => (each === line ? { ...line, ...typed } : each)));
        const amount = {
          label: info.label,
          hint: hintOf(info),
          value: line.amount,
          autoFocus: index >= initialLineCount,
          error: amountRule.safeParse(line.amount).error?.issues[0]?.message,
          onChangeText: (text: string): void => change({ amount: text }),
        };
        const recognized = line.kind === 'other' ? recognizeCost(catalog, line.label) : null;
        return (
          <Column key={line.id} gap="sm">
            {renderAmount(amount, line)}
            {line.kind === 'other' && line.amount + line.label !== '' && (
              <TextField
                label="What was it for?"
                value={line.label}
                error={typedCostLabel.safeParse(line.label).error?.issues[0]?.message}
                onChangeText={(label) => change({ label })}
              />
            )}
            {!costCounts(catalog, line) && (
              <>
                <Badge tone="neutral" icon={CircleMinus} label="Recorded, not counted" />
                {recognized !== null && <Text variant="secondary">{catalog.kinds[recognized].hint}</Text>}
              </>
            )}
          </Column>
        );
      })}
      {lines.length < MAX_COST_LINES && <Button icon={Plus} label="Add a line" onPress={() => setAdding(true)} />}
      {adding && (
        <OptionDialog
          title="What does the closing statement call it?"
          options={options}
          onPick={(kind) => onChange([...lines, { id: services.newId(), kind, label: '', amount: '' }])}
          onDismiss={() => setAdding(false)}
        />
      )}
    </Column>
  );
}

function hintOf({ hint, statementNames }: CostKindInfo): string {
  const names = statementNames.slice(0, 2).map((name) => `“${name}”`);
  return names.length === 0 ? hint : `${hint} Look for ${names.join(' or ')}.`;
}
