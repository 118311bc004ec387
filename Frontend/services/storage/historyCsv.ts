import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';

import { getToleranceLimit } from '../alignment';
import { type AlignmentValues, COUPLING_KEYS, type LengthUnit, type Report, reportSchema } from '../domain';
import { alignmentText, getCouplingQuantity } from '../i18n/alignment';
import { csvText } from '../i18n/backup';
import { formatFileTimestamp } from '../report/reportDates';
import { describeReportVerdict, describeVerdict } from '../report/verdict';
import { formatLimit, formatNumber, getUnitLabel } from '../units';
import { streamFile } from './files';
import { selectValues } from './kysely';
import type { Storage } from './openStorage';
import { createProgressCounter, type ProgressListener } from './progress';
import { parseRecord } from './tables';

interface CsvColumn {
  title: string;
  isNumeric?: boolean;
  getCell: (report: Report) => string | null | undefined;
}

interface CsvOptions {
  fileName: string;
  /** Spreadsheets in regions with a decimal comma expect semicolons between cells. */
  hasDecimalComma: boolean;
  onProgress?: ProgressListener;
}

const PAGE_ROW_COUNT = 100;
/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Where a formula could start: in a cell, or after a character that another region's spreadsheet splits cells at. */
const FORMULA_START = /^(?=[\s"]*[=+\-@＝＋－＠])|[;,\t\r\n](?=[ "]*[=＝]|"*[+\-@][a-z(])/gi;

function createValueColumns(
  stageTitle: string,
  unit: LengthUnit,
  getValues: (outcome: NonNullable<Report['snapshot']['outcome']>) => AlignmentValues | null,
): CsvColumn[] {
  return COUPLING_KEYS.map((key) => {
    const quantity = getCouplingQuantity(key);
    return {
      title: csvText.formatValueTitle(stageTitle, key, getUnitLabel(quantity, unit)),
      isNumeric: true,
      getCell({ snapshot: { outcome, session } }) {
        const values = outcome && getValues(outcome);
        return (
          values && formatNumber(values[key], quantity, unit, { limit: getToleranceLimit(session.tolerance, key) })
        );
      },
    };
  });
}

function createColumns(unit: LengthUnit): CsvColumn[] {
  return [
    {
      title: csvText.date,
      getCell: ({ snapshot }) =>
        formatFileTimestamp(snapshot.session.startedAt, snapshot.utcOffsetMinutes).replace(/\d\d$/, ':$&'),
    },
    { title: csvText.machine, getCell: ({ snapshot }) => snapshot.machine.name },
    { title: csvText.tag, getCell: ({ snapshot }) => snapshot.machine.tag },
    { title: csvText.location, getCell: ({ snapshot }) => snapshot.machine.location },
    { title: csvText.qrValue, getCell: ({ snapshot }) => snapshot.machine.qrValue },
    { title: csvText.demo, getCell: ({ snapshot }) => csvText.formatBoolean(snapshot.session.demo) },
    { title: csvText.speed, isNumeric: true, getCell: ({ snapshot }) => snapshot.session.rpm?.toString() },
    {
      title: csvText.method,
      getCell: ({ snapshot }) =>
        [
          ...new Set(
            snapshot.session.measurements.map(({ distances }) => alignmentText.instrument[distances.instrument]),
          ),
        ].join(', '),
    },
    {
      title: alignmentText.asFound,
      getCell: ({ snapshot }) => snapshot.outcome && alignmentText.status[snapshot.outcome.asFound.status],
    },
    { title: alignmentText.asLeft, getCell: ({ snapshot }) => describeVerdict(snapshot.outcome).label },
    { title: csvText.asLeftBasis, getCell: ({ snapshot }) => describeReportVerdict(snapshot).basis },
    ...createValueColumns(alignmentText.asFound, unit, ({ asFound }) => asFound.measured),
    ...createValueColumns(alignmentText.asLeft, unit, ({ asLeft, asLeftBasis }) =>
      asLeftBasis === 'unverified' ? null : asLeft.measured,
    ),
    ...createValueColumns(alignmentText.target, unit, ({ asLeft }) => asLeft.target),
    {
      title: csvText.formatOffsetTolerance(getUnitLabel('length', unit)),
      isNumeric: true,
      getCell: ({ snapshot }) => formatLimit(snapshot.session.tolerance.offsetMm, 'length', unit),
    },
    {
      title: csvText.formatAngularityTolerance(getUnitLabel('angularity', unit)),
      isNumeric: true,
      getCell: ({ snapshot }) => formatLimit(snapshot.session.tolerance.angleMmPer100, 'angularity', unit),
    },
    { title: csvText.technician, getCell: (report) => report.technicianLabel },
    { title: csvText.signed, getCell: (report) => csvText.formatBoolean(report.signedAt !== null) },
    { title: csvText.notes, getCell: (report) => report.notes },
    { title: csvText.machineId, getCell: (report) => report.machineId },
    { title: csvText.reportId, getCell: (report) => report.id },
  ];
}

/** Streams one row for each report, oldest first, in the current unit. Returns the file's URI. */
export function exportHistoryCsv(
  { database, files, settings }: Storage,
  { fileName, hasDecimalComma, onProgress }: CsvOptions,
): Promise<string> {
  const columns = createColumns(settings.getSettings().lengthUnit);

  function formatCell({ getCell, isNumeric }: CsvColumn, report: Report): string {
    const text = getCell(report) ?? '';
    if (!isNumeric) return text.replace(FORMULA_START, (separator) => `${separator}'`);
    return hasDecimalComma ? text.replace('.', ',') : text;
  }

  function formatRows(rows: string[][]): string {
    return `${unparse(rows, { delimiter: hasDecimalComma ? ';' : ',' })}\r\n`;
  }

  return database.runExclusive((builder) =>
    streamFile(files, 'exports', fileName, async (appendBytes) => {
      const orderedReports = builder.selectFrom('reports').orderBy('started_at').orderBy('id');
      const reportIds = (await orderedReports.select('id').execute()).map((row) => row.id);
      const advanceProgress = createProgressCounter(reportIds.length, onProgress);
      await appendBytes(strToU8(BYTE_ORDER_MARK + formatRows([columns.map((column) => column.title)])));
      for (let offset = 0; offset < reportIds.length; offset += PAGE_ROW_COUNT) {
        const pageIds = reportIds.slice(offset, offset + PAGE_ROW_COUNT);
        const rows = await orderedReports.select('record').where('id', 'in', selectValues(pageIds)).execute();
        const reports = rows.map((row) => parseRecord(reportSchema, row));
        await appendBytes(
          strToU8(formatRows(reports.map((report) => columns.map((column) => formatCell(column, report))))),
        );
        await advanceProgress(rows.length);
      }
    }),
  );
}
