import type { FieldError } from '@/domain/fieldRules';

/** With no submit step, a blank field is never outlined: the sign asks for it instead. */
export function getRangeMessage(error: FieldError | undefined): string | undefined {
  return error?.type === 'range' ? error.message : undefined;
}

/** What the sign says in place of an answer. */
export function getSignPrompt(errors: Record<string, FieldError | undefined>): string {
  const firstError = Object.values(errors).find(Boolean);
  return firstError?.type === 'required' ? firstError.message : 'Check the outlined field.';
}
