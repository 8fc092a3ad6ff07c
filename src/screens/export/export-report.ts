import type { FileSink } from '../../core/report/job';
import type { Report } from '../../core/report/write-report';
import type { Result } from '../../core/result';
import { handOver, type Device, type HandedOver } from '../jobs/hand-over';

export type Format = 'pdf' | 'csv' | 'both';

export function exportReport(
  report: Report,
  { format, includeReceipts }: { format: Format; includeReceipts: boolean },
  device: Device,
): Promise<Result<HandedOver>> {
  return handOver(device, async (job, openFile) => {
    const { writeCsv, writePdf, writePdfWithExhibits } = await import('../../core/report/write-report');
    const sink: FileSink = async ({ name, mime, bytes }) => (await openFile(name, mime))(bytes);
    if (format !== 'pdf') await writeCsv(report, sink);
    if (format === 'csv') return [];
    if (includeReceipts) return writePdfWithExhibits(report, job, sink);
    await writePdf(report, null, job, sink);
    return [];
  });
}
