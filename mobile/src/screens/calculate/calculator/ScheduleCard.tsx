import { memo, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';

import { DepartureField, DepartureHint } from './DepartureField';
import { OffsetField, OffsetHint } from './OffsetField';

export const ScheduleCard = memo(function ScheduleCard(): ReactElement {
  return (
    <Card variant="form">
      <Columns>
        <DepartureField />
        <OffsetField />
      </Columns>
      <DepartureHint />
      <OffsetHint />
    </Card>
  );
});
