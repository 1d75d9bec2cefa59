import * as z from 'zod';

/** A stored list that drops a damaged entry and keeps the others. */
export function buildStoredListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []));
}
