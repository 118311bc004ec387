import type { ReactElement } from 'react';

import { describeCorrections } from '../../services/corrections/summary';
import type { Report } from '../../services/domain';
import { alignmentText, describeToleranceSource } from '../../services/i18n/alignment';
import { reportText } from '../../services/i18n/report';
import { pdfText } from '../../services/i18n/reportPdf';
import {
  describeDistances,
  describeFootCorrections,
  describeJob,
  explainFootCorrections,
} from '../../services/report/jobDescription';
import { RowSection } from './RowSection';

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
        <RowSection
          title={reportText.footTitle}
          hint={`${explainFootCorrections(session, lengthUnit)} ${alignmentText.viewpoint}`}
          rows={describeFootCorrections(outcome.asFound, lengthUnit)}
        />
      )}
      {distances && <RowSection title={pdfText.distancesTitle} rows={describeDistances(distances, lengthUnit)} />}
      {describeCorrections(session, lengthUnit).map(({ title, rows = [] }) => (
        <RowSection key={title} title={title} rows={rows} />
      ))}
    </>
  );
}
