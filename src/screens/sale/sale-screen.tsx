import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { Deferred } from '../../ui/deferred';
import { SaveBar } from '../../ui/form/save-bar';
import { Column, Row, useIsWide } from '../../ui/layout';
import { PageBody } from '../../ui/page';
import { SPACE } from '../../ui/theme';
import { RestoredDraftNotice } from '../shared/restored-draft-notice';
import { ExclusionCard } from './exclusion-card';
import { LiveEstimateProvider } from './live-estimate';
import { QuestionsCard } from './questions-card';
import { ResultLink } from './result-link';
import { SaleCard } from './sale-card';
import { SaleOutcome } from './sale-outcome';
import { SavedEstimates } from './saved-estimates';
import { useSaleForm } from './use-sale-form';

export function SaleScreen(): ReactNode {
  const saleForm = useSaleForm();
  const isWide = useIsWide();
  const { form, restored, schema, opened, saving, save } = saleForm;
  const { control } = form;
  const [isFirstEstimate] = useState(opened === null);
  // In two columns the result appears beside the price field, so the questions must precede that field.
  const areQuestionsFirst = isWide && isFirstEstimate;
  const sections = {
    inputs: (
      <>
        {restored && <RestoredDraftNotice />}
        {areQuestionsFirst && <QuestionsCard control={control} />}
        <SaleCard control={control} />
        <Deferred>
          {!areQuestionsFirst && <QuestionsCard control={control} />}
          <ExclusionCard control={control} />
        </Deferred>
      </>
    ),
    results: (
      <>
        <SaleOutcome form={form} />
        <SavedEstimates saleForm={saleForm} />
      </>
    ),
    saveBar: (
      <SaveBar
        control={control}
        schema={schema}
        label="Save estimate"
        busy={saving.busy}
        failure={saving.failure}
        onSave={() => void save(opened)}
      />
    ),
  };
  return (
    <LiveEstimateProvider control={control}>
      {isWide ? <TwoColumnLayout {...sections} /> : <OneColumnLayout {...sections} isSaved={opened !== null} />}
    </LiveEstimateProvider>
  );
}

type LayoutProps = Record<'inputs' | 'results' | 'saveBar', ReactNode>;

function OneColumnLayout({ inputs, results, saveBar, isSaved }: LayoutProps & { isSaved: boolean }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const resultsOffset = useRef(0);
  const scrollToResults = (): void => scrollRef.current?.scrollTo({ y: resultsOffset.current });
  const footer = (
    <Row wrap>
      <ResultLink isSaved={isSaved} onPress={scrollToResults} />
      <Column gap="sm" style={styles.saveBar}>
        {saveBar}
      </Column>
    </Row>
  );
  return (
    <PageBody scrollRef={scrollRef} footer={footer}>
      <Column gap="lg" onLayout={({ nativeEvent }) => (resultsOffset.current = nativeEvent.layout.height + SPACE.lg)}>
        {inputs}
      </Column>
      <Deferred>{results}</Deferred>
    </PageBody>
  );
}

/** The columns scroll independently, so that the result stays visible beside any question. */
function TwoColumnLayout({ inputs, results, saveBar }: LayoutProps): ReactNode {
  return (
    <PageBody width="wide" scroll={false}>
      <Row fill gap="none" align="stretch">
        <PageBody width="wide">{inputs}</PageBody>
        <PageBody width="wide" footer={saveBar}>
          {results}
        </PageBody>
      </Row>
    </PageBody>
  );
}

const styles = StyleSheet.create({
  saveBar: { flexGrow: 1, maxWidth: '100%' },
});
