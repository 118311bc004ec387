import { z } from 'zod';

export interface NewMachineOptions {
  /** A scanned code to prefill. */
  qrValue?: string;
  /** Save continues into a job on the new machine. */
  startsAlignment: boolean;
}

const parametersSchema = z.object({ qrValue: z.string().optional(), intent: z.string().optional() }).catch({});

export function getNewMachineHref({ qrValue, startsAlignment }: NewMachineOptions): string {
  const parameters = [startsAlignment && 'intent=align', qrValue && `qrValue=${encodeURIComponent(qrValue)}`];
  const query = parameters.filter(Boolean).join('&');
  return query ? `/machines/new?${query}` : '/machines/new';
}

export function parseNewMachineParameters(parameters: unknown): NewMachineOptions {
  const { qrValue, intent } = parametersSchema.parse(parameters);
  return { qrValue, startsAlignment: intent === 'align' };
}
