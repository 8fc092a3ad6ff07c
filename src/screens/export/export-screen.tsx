import { useRouter } from 'expo-router';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { yearOf } from '../../core/dates';
import { latestSaleEstimate } from '../../core/records/property-records';
import { listExhibits } from '../../core/report/exhibits';
import { isSelected, NO_IMPROVEMENTS, type Selection } from '../../core/report/selection';
import { countOf } from '../../core/text';
import { Checkbox } from '../../ui/fields/checkbox';
import { Column } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Disclaimer } from '../../ui/notice';
import { PageBody } from '../../ui/page';
import { Heading, Text } from '../../ui/text';
import type { HandedOver } from '../jobs/hand-over';
import { HandedOverNotice } from '../jobs/handed-over-notice';
import { JobButton } from '../jobs/job-button';
import { useJob } from '../jobs/use-job';
import { useAccount, usePropertyRecords, useServices, useToday } from '../shared/app-context';
import { AttentionBanner } from '../shared/attention-banner';
import { IncompleteNotice } from '../shared/incomplete-notice';
import { exportReport, type Format } from './export-report';
import { FormatChoice } from './format-choice';
import { UnsyncedNotice } from './unsynced-notice';
import { YearRange } from './year-range';

export function ExportScreen(): ReactNode {
  const router = useRouter();
  const records = usePropertyRecords();
  const device = { account: useAccount(), services: useServices() };
  const today = useToday();
  const job = useJob<HandedOver>();
  const scroll = useRef<ScrollView>(null);
  const [format, setFormat] = useState<Format>('pdf');
  const [includeReceipts, setIncludeReceipts] = useState(false);
  const [selection, setSelection] = useState<Selection>({ fromYear: null, toYear: null, includeRepairs: false });

  const { printer } = device.services;
  useEffect(() => printer.preload?.(), [printer]);

  const { expenses } = records;
  const years = useMemo(() => [...new Set(expenses.map(({ date }) => yearOf(date)))].sort(), [expenses]);
  const listed = useMemo(() => expenses.filter((expense) => isSelected(expense, selection)), [expenses, selection]);
  const receiptCount = useMemo(() => listExhibits(records, listed).length, [records, listed]);

  function startExport(): void {
    const report = { records, selection, today };
    void job.start((controls) => exportReport(report, { format, includeReceipts }, { ...device, ...controls }));
  }

  return (
    <PageBody scrollRef={scroll}>
      <Heading>For your tax professional</Heading>
      <AttentionBanner />
      <IncompleteNotice />
      <UnsyncedNotice />
      <FormatChoice saleEstimate={latestSaleEstimate(records)} value={format} onChange={setFormat} />
      <Column gap="sm">
        <YearRange years={years} value={selection} onChange={(range) => setSelection({ ...selection, ...range })} />
        <Text variant="secondary">
          {listed.length > 0
            ? `Lists ${countOf(listed.length, 'expense')}. The basis always counts every year.`
            : `Nothing to list, so the export will say “${NO_IMPROVEMENTS}.”`}
        </Text>
      </Column>
      <Column gap="sm">
        <Checkbox
          label="Include repairs"
          hint="Listed, but not counted."
          value={selection.includeRepairs}
          onChange={(includeRepairs) => setSelection({ ...selection, includeRepairs })}
        />
        {format !== 'csv' && (
          <Checkbox
            label="Include receipts"
            hint={receiptCount > 0 ? `Adds ${countOf(receiptCount, 'numbered exhibit')}.` : 'There are none to add.'}
            disabled={receiptCount === 0}
            value={includeReceipts && receiptCount > 0}
            onChange={setIncludeReceipts}
          />
        )}
      </Column>
      <JobButton
        kind="filled"
        label="Export"
        icon={Share}
        job={job}
        scroll={scroll}
        onPress={startExport}
        whenCanceled="The export was canceled."
        whenDone={(handedOver) => <HandedOverNotice {...handedOver} />}
      />
      <Disclaimer />
      <RowGroup>
        <ListRow
          icon={FolderArchive}
          title="Download everything"
          detail="Every home, record and receipt in one ZIP file."
          onPress={() => router.push('/archive')}
        />
      </RowGroup>
    </PageBody>
  );
}
