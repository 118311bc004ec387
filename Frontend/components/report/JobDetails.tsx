import type { ReactElement } from 'react';

import type { Report } from '../../services/domain';
import { describeToleranceSource } from '../../services/i18n/alignment';
import { reportText } from '../../services/i18n/report';
import { pdfText } from '../../services/i18n/reportPdf';
import { describeDistances, describeFootCorrections, describeJob } from '../../services/report/jobDescription';
import type { ReportRow } from '../../services/report/reportSection';
import { ValueRow } from '../ui/ListRow';
import { PanelList, Section } from '../ui/Panel';

function RowSection({
  rows,
  ...sectionProps
}: {
  title: string;
  hint?: string;
  rows: readonly ReportRow[];
}): ReactElement {
  return (
    <Section {...sectionProps}>
      <PanelList>
        {rows.map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </PanelList>
    </Section>
  );
}

/** The parts of a report that the job fills in. */
export function JobDetails({ report }: { report: Report }): ReactElement {
  const { session, outcome, lengthUnit } = report.snapshot;
  const distances = session.measurements.at(-1)?.distances ?? session.distances;
  return (
    <>
      <RowSection
        title={reportText.jobTitle}
        hint={describeToleranceSource(session.tolerance, session.rpm)}
        rows={describeJob(report)}
      />
      {outcome && (
        <RowSection title={reportText.footTitle} rows={describeFootCorrections(outcome.asFound, lengthUnit)} />
      )}
      {distances && <RowSection title={pdfText.distancesTitle} rows={describeDistances(distances, lengthUnit)} />}
    </>
  );
}
