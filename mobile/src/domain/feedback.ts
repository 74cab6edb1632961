import * as v from 'valibot';

/** Mail apps cut off or refuse a very long `mailto:` URL. */
export const MAX_MESSAGE_LENGTH = 2000;

const emailSchema = v.pipe(v.string(), v.rfcEmail(), v.regex(/@.+\./));

export interface Feedback {
  message: string;
  /** Optional. */
  replyAddress: string;
}

export function validateMessage(message: string): string | undefined {
  if (message.trim() === '') return 'Write your message first.';
  const excessLength = message.length - MAX_MESSAGE_LENGTH;
  return excessLength > 0
    ? `Up to ${MAX_MESSAGE_LENGTH} characters. Remove ${excessLength}, or copy the message instead.`
    : undefined;
}

export function validateReplyAddress(replyAddress: string): string | undefined {
  const address = replyAddress.trim();
  return address === '' || v.is(emailSchema, address)
    ? undefined
    : 'Enter one address like name@example.com, or leave it blank.';
}

export function composeFeedbackBody({ message, replyAddress }: Feedback, version: string): string {
  const address = replyAddress.trim();
  const replyLine = address && `Reply to: ${address}\n`;
  return `${message.trim()}\n\n${replyLine}Thereby ${version}`;
}
