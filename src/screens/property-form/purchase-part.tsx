import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { ACQUISITION_KINDS } from '../../core/basis/acquisition-kinds';
import { formatShare } from '../../core/basis/share';
import { MAX_COST_LINES } from '../../core/records/closing-cost';
import { acquisitionSchema, PLAIN_HISTORY } from '../../core/records/property-history';
import { Button } from '../../ui/button';
import { Disclosure } from '../../ui/disclosure';
import { FieldFrame } from '../../ui/fields/field-frame';
import { FormDate, FormMoney, FormSelect, FormText } from '../../ui/form/form-fields';
import { Card } from '../../ui/layout';
import { useServices, useToday } from '../shared/app-context';
import type { PartProps } from './form-parts';

const KIND_OPTIONS = acquisitionSchema.shape.kind.options.map((value) => ({ ...ACQUISITION_KINDS[value], value }));

export function PurchasePart({ control }: PartProps): ReactNode {
  const today = useToday();
  const [kind, share] = useWatch({ control, name: ['purchase.kind', 'purchase.share'] });
  const asks = ACQUISITION_KINDS[kind];
  return (
    <>
      <FormSelect control={control} name="purchase.kind" label="How did you get it?" options={KIND_OPTIONS} />
      <FormDate control={control} name="purchase.purchaseDate" today={today} {...asks.date} />
      <FormMoney control={control} name="purchase.purchasePriceCents" {...asks.price} />
      {asks.amounts.map(({ field, label, hint, required }) => (
        <FormMoney
          key={field}
          control={control}
          name={`purchase.${field}`}
          label={required ? label : `${label} (optional)`}
          hint={hint}
        />
      ))}
      {asks.earlierOwnerSinceDate && (
        <FormDate
          control={control}
          name="purchase.earlierOwnerSinceDate"
          today={today}
          label={`${asks.earlierOwnerSinceDate.label} (optional)`}
          hint={asks.earlierOwnerSinceDate.hint}
        />
      )}
      {asks.earlierCosts && (
        <FieldFrame {...asks.earlierCosts}>
          <EarlierCosts control={control} />
        </FieldFrame>
      )}
      <Disclosure title="Do you own it with someone else?" initiallyOpen={share !== formatShare(PLAIN_HISTORY.share)}>
        <FormText
          control={control}
          name="purchase.share"
          label="Your share"
          hint="Such as 50% or 1/3. On a joint return, count you and your spouse together; on a separate return, only your own. Enter every amount for the whole home."
        />
      </Disclosure>
    </>
  );
}

function EarlierCosts({ control }: PartProps): ReactNode {
  const services = useServices();
  const { fields, append, remove } = useFieldArray({ control, name: 'purchase.earlierCosts' });
  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <FormText control={control} name={`purchase.earlierCosts.${index}.label`} label="What was it for?" />
          <FormMoney control={control} name={`purchase.earlierCosts.${index}.amountCents`} label="Amount" />
          <Button
            kind="text"
            destructive
            label="Remove"
            aria-label={`Remove line ${index + 1}`}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_COST_LINES && (
        <Button
          icon={Plus}
          label="Add a line"
          onPress={() => append({ id: services.newId(), label: '', amountCents: '' })}
        />
      )}
    </>
  );
}
