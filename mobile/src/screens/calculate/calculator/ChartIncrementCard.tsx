import { memo, type ReactElement } from 'react';

import { Card } from '@/components/Card';

import { ChartIncrementField } from '../ChartIncrementField';
import type { FieldCardProps } from './cardProps';

export const ChartIncrementCard = memo(function ChartIncrementCard({
  scroller,
  error,
}: FieldCardProps): ReactElement {
  return (
    <Card variant="form">
      <ChartIncrementField ref={scroller.attachField('chartIncrement')} error={error} />
    </Card>
  );
});
