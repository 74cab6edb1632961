import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface FigureProps {
  label: string;
  value: string;
}

/** A result under its label, read out as one item. */
export function Figure({ label, value }: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant="hint" color="label">
        {label}
      </AppText>
      <AppText variant="figure" tabular>
        {value}
      </AppText>
    </View>
  );
}
