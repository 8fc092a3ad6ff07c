import type { ReactNode } from 'react';

import { SaveBar } from '../../ui/form/save-bar';
import { Row, useIsWide } from '../../ui/layout';
import { PageBody } from '../../ui/page';
import { ExclusionCard } from './exclusion-card';
import { QuestionsCard } from './questions-card';
import { SaleCard } from './sale-card';
import { SaleOutcome } from './sale-outcome';
import { SavedEstimates } from './saved-estimates';
import { SellingExpensesCard } from './selling-expenses-card';
import { useSaleForm } from './use-sale-form';

export function SaleScreen(): ReactNode {
  const saleForm = useSaleForm();
  const wide = useIsWide();
  const { form, schema, changed, opened, saving, save } = saleForm;
  const { control } = form;

  const questions = (
    <>
      <SaleCard control={control} />
      <SellingExpensesCard control={control} />
      <QuestionsCard control={control} />
      <ExclusionCard control={control} />
    </>
  );
  const outcome = (
    <>
      <SaleOutcome form={form} />
      <SavedEstimates saleForm={saleForm} />
    </>
  );
  const footer = (
    <SaveBar
      control={control}
      schema={schema}
      label="Save estimate"
      busy={saving.busy}
      failure={saving.failure}
      onSave={() => void save(opened)}
      also={opened && changed ? { label: 'Save as new', onPress: () => void save(null) } : undefined}
    />
  );

  if (!wide) {
    return (
      <PageBody footer={footer}>
        {questions}
        {outcome}
      </PageBody>
    );
  }
  // Each side scrolls by itself, so that the result stays in view beside whichever question is being answered.
  return (
    <PageBody width="wide" scroll={false}>
      <Row fill gap="none" align="stretch">
        <PageBody width="wide">{questions}</PageBody>
        <PageBody width="wide" footer={footer}>
          {outcome}
        </PageBody>
      </Row>
    </PageBody>
  );
}
