import { z } from 'zod';
import { createNullableTextSchema } from '../text/text-schemas';

export const MAX_REPORT_COMMENT_LENGTH = 500;

export const REPORT_REASONS = [
  'closed_down',
  'wrong_information',
  'inappropriate',
  'impersonation',
  'other',
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportInputSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'required'),
  comment: createNullableTextSchema(MAX_REPORT_COMMENT_LENGTH).default(null),
});

export type ReportInput = z.input<typeof reportInputSchema>;
