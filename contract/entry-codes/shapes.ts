import { z } from 'zod';

import { instant, text } from '../shapes';
import { colleagueShape } from '../teams/shapes';

/** An empty code removes it. */
export const entryCodeInput = z.object({ code: text(100) });

export const codeLogKind = z.enum(['view', 'offlineCopy', 'offlineView', 'change', 'removal']);
export type CodeLogKind = z.infer<typeof codeLogKind>;

export const codeLogEntryShape = z.object({
  sequence: z.int(),
  kind: codeLogKind,
  person: colleagueShape.nullable(),
  at: instant,
});
export type CodeLogEntry = z.infer<typeof codeLogEntryShape>;
