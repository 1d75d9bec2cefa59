import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { i18n } from '@/i18n';
import { countCharacters } from '@/i18n/text';

export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 };

const displayNameFormSchema = z.object({
  displayName: z
    .string()
    .transform(normalizeDisplayName)
    .refine(hasValidLength, { error: () => i18n.t('auth.name.invalid', DISPLAY_NAME_LENGTH) }),
});

export type DisplayNameValues = z.infer<typeof displayNameFormSchema>;

export function normalizeDisplayName(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

function hasValidLength(displayName: string): boolean {
  const length = countCharacters(displayName);
  return length >= DISPLAY_NAME_LENGTH.min && length <= DISPLAY_NAME_LENGTH.max;
}

export function useDisplayNameForm(displayName: string): UseFormReturn<DisplayNameValues> {
  return useForm({ resolver: zodResolver(displayNameFormSchema), defaultValues: { displayName } });
}
