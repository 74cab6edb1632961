import { type Ref, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import type { TextInput } from 'react-native';

import {
  composeFeedbackBody,
  type Feedback,
  validateMessage,
  validateReplyAddress,
} from '@/domain/feedback';
import { useServices } from '@/services/services';

import { useContactMail } from './useContactMail';

interface FieldBinding {
  value: string;
  error: string | undefined;
  inputRef: Ref<TextInput>;
  onChangeText: (text: string) => void;
}

interface FeedbackForm {
  message: FieldBinding;
  replyAddress: FieldBinding;
  canOpenMail: boolean;
  /** There is a message that has reached neither the mail app nor the clipboard. */
  hasUnsentMessage: boolean;
  sendMessage: () => Promise<void>;
  copyMessage: () => Promise<void>;
}

function useFieldBinding(
  control: Control<Feedback>,
  name: keyof Feedback,
  validate: (text: string) => string | undefined,
): FieldBinding {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return {
    value: field.value,
    error: fieldState.error?.message,
    inputRef: field.ref,
    onChangeText: field.onChange,
  };
}

export function useFeedbackForm(): FeedbackForm {
  const { contactEmail, version } = useServices().appInfo;
  const { canOpenMail, openComposer, copyToClipboard } = useContactMail();
  const [exportedBody, setExportedBody] = useState<string | null>(null);
  const { control, handleSubmit } = useForm<Feedback>({
    defaultValues: { message: '', replyAddress: '' },
  });
  const message = useFieldBinding(control, 'message', validateMessage);
  const replyAddress = useFieldBinding(control, 'replyAddress', validateReplyAddress);
  const isBlank = message.value.trim() === '';
  const body = composeFeedbackBody(
    { message: message.value, replyAddress: replyAddress.value },
    version,
  );

  const sendMessage = handleSubmit(async () => {
    if (await openComposer({ subject: 'Thereby feedback', body })) setExportedBody(body);
  });

  async function copyBody(): Promise<void> {
    const confirmation = `Message copied. Send it to ${contactEmail}.`;
    if (await copyToClipboard(body, confirmation)) setExportedBody(body);
  }

  return {
    message,
    replyAddress,
    canOpenMail,
    hasUnsentMessage: !isBlank && body !== exportedBody,
    sendMessage,
    // Only a blank message is refused: the clipboard is the way out for one that is too long.
    copyMessage: isBlank ? handleSubmit(copyBody) : copyBody,
  };
}
