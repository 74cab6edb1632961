import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { useLocale } from '@/components/localeContext';
import { renderChartPage } from '@/domain/chartPage';
import type { CalculatedTrip } from '@/domain/tripRecords';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { PrintService } from '@/services/printing';
import { useServices } from '@/services/services';
import { toastShown } from '@/store/toastSlice';

const BUTTON_PROPS = {
  printDocument: { label: 'Print', icon: 'print-outline', variant: 'link' },
  sharePdf: { label: 'Share as PDF', icon: 'share-outline', variant: 'secondary' },
} as const;

const FAILURE_MESSAGES = {
  printDocument: 'Couldn’t print the chart. Try again.',
  sharePdf: 'Couldn’t share the chart. Try again.',
};

interface ExportButtonProps {
  trip: CalculatedTrip;
  method: keyof PrintService;
}

/** Sends the chart's page to the print dialog or the share sheet. */
export function ExportButton({ trip, method }: ExportButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { printing } = useServices();
  const locale = useLocale();
  const [isBusy, setIsBusy] = useState(false);

  function exportChart(): void {
    setIsBusy(true);
    printing[method]({
      name: 'Thereby-comparison-chart',
      html: renderChartPage(trip, locale),
      paperSize: locale.measurementSystem === 'us' ? 'letter' : 'a4',
    })
      .catch(() => dispatch(toastShown(FAILURE_MESSAGES[method])))
      .finally(() => setIsBusy(false));
  }

  return <Button {...BUTTON_PROPS[method]} busy={isBusy} onPress={exportChart} />;
}
