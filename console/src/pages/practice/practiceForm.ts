import * as z from 'zod/mini';
import type { Practice } from '@/api/practice';
import { optionalText, requiredEmail, requiredText } from '@/components/form/fieldSchemas';

// The server normalizes the postcode and the phone numbers, and reports invalid ones.
export const practiceSchema = z.object({
  version: z.number(),
  name: requiredText,
  street: requiredText,
  postcode: requiredText,
  city: requiredText,
  phone: requiredText,
  email: requiredEmail,
  urgentPhone: optionalText,
  whenToCall: optionalText,
});

export type PracticeFormValues = z.input<typeof practiceSchema>;

export function toFormValues(practice: Practice): PracticeFormValues {
  return {
    version: practice.version,
    name: practice.name,
    street: practice.street,
    postcode: practice.postcode,
    city: practice.city,
    phone: practice.phoneDisplay,
    email: practice.email,
    urgentPhone: practice.urgentPhoneDisplay ?? '',
    whenToCall: practice.whenToCall ?? '',
  };
}
