import type { ReactElement } from 'react';

import { GuideSign } from '@/components/GuideSign';
import { SignFigure, type SignFigureProps } from '@/components/SignFigure';

export type Answer = Pick<SignFigureProps, 'value' | 'suffix' | 'caption'>;

interface AnswerSignProps {
  lead: string;
  answer: Answer | null;
  /** Shown while `answer` is `null`. */
  prompt: string;
}

/** Has the same three lines with or without an answer, so the fields below it stay in place. */
export function AnswerSign({ lead, answer, prompt }: AnswerSignProps): ReactElement {
  const label = answer
    ? `${[lead, answer.value, answer.suffix].join(' ').trim()}, ${answer.caption}`
    : prompt;
  return (
    <GuideSign>
      <SignFigure
        lead={lead}
        aria-label={label}
        {...(answer ?? { value: '– –', caption: prompt })}
      />
    </GuideSign>
  );
}
