import { useEffect } from 'react';
import { type Resolver, useForm } from 'react-hook-form';

import type { TripDraft } from '@/domain/tripDraft';
import { type TripField, validateTrip } from '@/domain/tripValidation';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectDraft } from '@/store/tripSlice';

export type FieldMessages = Partial<Record<TripField, string>>;

interface TripForm {
  messages: FieldMessages;
  submit: () => void;
  /** Hides the messages of blank fields until the next submit. */
  resetSubmission: () => void;
}

interface TripFormHandlers {
  onValid: () => void;
  onInvalid: (firstField: TripField) => void;
}

const resolveTripErrors: Resolver<TripDraft> = (draft) => {
  const errors = validateTrip(draft);
  if (errors.length === 0) return { values: draft, errors: {} };
  return { values: {}, errors: Object.fromEntries(errors.map((error) => [error.field, error])) };
};

function hasSameErrors(first: TripDraft, second: TripDraft): boolean {
  return JSON.stringify(validateTrip(first)) === JSON.stringify(validateTrip(second));
}

/** The store owns the values, which other screens edit too. The form owns their messages. */
export function useTripForm({ onValid, onInvalid }: TripFormHandlers): TripForm {
  // An edit that changes no message does not re-render the screen around its field.
  const draft = useAppSelector(selectDraft, hasSameErrors);
  const { formState, handleSubmit, reset, trigger } = useForm({
    values: draft,
    resolver: resolveTripErrors,
    resetOptions: { keepErrors: true, keepIsSubmitted: true },
  });

  useEffect(() => {
    void trigger();
  }, [draft, trigger]);

  const shownErrors = Object.entries(formState.errors).filter(
    ([, error]) => formState.isSubmitted || error.type !== 'required',
  );
  return {
    messages: Object.fromEntries(shownErrors.map(([field, error]) => [field, error.message])),
    submit: () =>
      void handleSubmit(onValid, (errors) => onInvalid(Object.keys(errors)[0] as TripField))(),
    resetSubmission: () => reset(undefined, { keepValues: true, keepIsSubmitted: false }),
  };
}
