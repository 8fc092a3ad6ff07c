import type { ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { TypedSale } from '../../core/sale/form/typed-sale';
import { NO_OR_YES } from '../../ui/fields/choice';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SegmentedChoice } from '../../ui/fields/segmented-choice';
import type { SalePartProps } from './use-sale-form';

interface QuestionContent {
  label: string;
  hint?: string;
  /** Rendered while the answer is Yes. */
  children: ReactNode;
}

interface QuestionProps extends QuestionContent {
  value: boolean;
  onChange(value: boolean): void;
}

export function Question({ label, hint, value, onChange, children }: QuestionProps): ReactNode {
  return (
    <>
      <Divider />
      <Row wrap align="flex-start">
        <Column gap="none" justify="center" style={styles.text}>
          <Text strong>{label}</Text>
          {hint !== undefined && <Text variant="secondary">{hint}</Text>}
        </Column>
        <SegmentedChoice aria-label={label} options={NO_OR_YES} value={value} onChange={onChange} />
      </Row>
      {value && children}
    </>
  );
}

interface FormQuestionProps extends QuestionContent, SalePartProps {
  name: FieldPathByValue<TypedSale, boolean>;
}

export function FormQuestion({ control, name, ...content }: FormQuestionProps): ReactNode {
  const { field } = useController({ control, name });
  return <Question {...content} value={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({
  // With large text or a narrow screen the choice exceeds the remaining 40%, and wraps below the question.
  text: { flexGrow: 1, flexBasis: '60%', alignSelf: 'stretch' },
});
