import * as z from 'zod';
import { requiredText } from '../fields';

export const LARGEST_UPLOAD_MB = 50;
export const LARGEST_UPLOAD_BYTES = LARGEST_UPLOAD_MB * 2 ** 20;
export const MOST_UPLOADED_FILES = 50;

export const uploadQuery = z.object({
  overwrite: z.stringbool().default(false),
  confirm: requiredText(200).optional().describe("The preview's fingerprint. Without it, nothing is written"),
});

export type UploadQuery = z.output<typeof uploadQuery>;
