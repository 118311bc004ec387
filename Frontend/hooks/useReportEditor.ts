import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { openReportEditor, type ReportEditor } from '../services/report/reportEditor';
import { useServices } from './useServices';

/** The report screen and its signature screen get the same editor, for as long as either is mounted. */
export function useReportEditor(reportId: string): UseQueryResult<ReportEditor | null> {
  const services = useServices();
  return useQuery({ queryKey: ['reportEditor', reportId], queryFn: () => openReportEditor(services, reportId) });
}
