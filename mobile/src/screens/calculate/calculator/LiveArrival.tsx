import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLocale } from '@/components/localeContext';
import { formatDate, formatTime } from '@/domain/clockFormat';
import { formatDuration } from '@/domain/duration';
import { validateTrip } from '@/domain/tripValidation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { selectCalculatedTrip } from '@/store/tripSelectors';

const MAX_TEXT_SCALE = 1.3;

/** The arrival at the destination, or what is still needed to work it out. */
export const LiveArrival = memo(function LiveArrival(): ReactElement {
  const locale = useLocale();
  const result = useAppSelector(selectCalculatedTrip)?.result;
  const firstError = useDraft((draft) => validateTrip(draft)[0]?.message);
  return (
    <View accessible role="status" testID="live-arrival" style={styles.arrival}>
      <AppText
        variant="heading"
        color={result ? 'text' : 'label'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {result ? `There by ${formatTime(result.arriveDest, locale)}` : 'There by when?'}
      </AppText>
      <AppText variant="hint" color="hint" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {result
          ? `${formatDate(result.arriveDest, locale)} · ${formatDuration(result.totalMin)} total`
          : firstError}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({ arrival: { flex: 1 } });
