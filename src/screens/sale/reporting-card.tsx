import { memo, type ReactNode } from 'react';

import type { Reporting } from '../../core/sale/sale-result';
import { Disclosure } from '../../ui/disclosure';
import { NO_OR_YES } from '../../ui/fields/choice';
import { FormChoice } from '../../ui/form/form-fields';
import { Card, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { RemarkText } from './remark-text';
import type { SalePartProps } from './use-sale-form';

export function ReportingCard({ control, reporting }: SalePartProps & { reporting: Reporting }): ReactNode {
  return (
    <Card>
      <Heading>Your tax return</Heading>
      <RemarkText remark={reporting} />
      <Form1099SQuestion control={control} />
      {reporting.required !== 'no' && (
        <Disclosure title="What goes on Form 8949">
          {reporting.form8949.entries.map(({ label, value }) => (
            <Row key={label} wrap justify="space-between">
              <Text>{label}</Text>
              <Text strong>{value}</Text>
            </Row>
          ))}
        </Disclosure>
      )}
    </Card>
  );
}

const Form1099SQuestion = memo(function Form1099SQuestion({ control }: SalePartProps): ReactNode {
  return (
    <FormChoice
      control={control}
      name="received1099S"
      label="Did you get a Form 1099-S?"
      hint="The closing agent issues it."
      layout="chips"
      options={[{ value: null, label: 'Not sure' }, ...NO_OR_YES]}
    />
  );
});
