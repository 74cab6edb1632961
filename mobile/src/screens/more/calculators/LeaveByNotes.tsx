import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { describeElapsed } from '@/domain/departure';

import type { LeaveByResult } from './useLeaveBy';

export function LeaveByNotes({ lateMin, clockNotes }: LeaveByResult): ReactElement {
  return (
    <>
      {lateMin > 0 && (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          message={`Leave now and you arrive ${describeElapsed(lateMin)} late.`}
        />
      )}
      {clockNotes.map((note) => (
        <Banner key={note} icon="time-outline" message={note} />
      ))}
    </>
  );
}
