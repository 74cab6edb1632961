import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { FloatingPill, MAX_MAP_TEXT_SCALE } from '@/components/map/FloatingPill';
import { Touchable } from '@/components/Touchable';
import { type AddressEntries, type EndpointName, toEndpoints } from '@/domain/addresses';
import { sizes, spacing, useTheme } from '@/theme';

const PLACEHOLDERS: Record<EndpointName, string> = { start: 'Where from?', end: 'Where to?' };

interface EndpointsPillProps {
  entries: AddressEntries;
  isBusy: boolean;
  onEdit: () => void;
  onSwap: () => void;
}

export function EndpointsPill({
  entries,
  isBusy,
  onEdit,
  onSwap,
}: EndpointsPillProps): ReactElement {
  const { colors } = useTheme();
  const getLabel = (name: EndpointName): string =>
    entries[name].location?.label ?? PLACEHOLDERS[name];

  function renderLabel(name: EndpointName): ReactElement {
    return (
      <AppText
        variant="strong"
        color={entries[name].location ? 'text' : 'hint'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}
        style={styles.label}
      >
        {getLabel(name)}
      </AppText>
    );
  }

  return (
    <FloatingPill style={styles.pill}>
      <Touchable
        aria-label={`Change route: ${getLabel('start')} to ${getLabel('end')}`}
        onPress={() => onEdit()}
        style={styles.labels}
      >
        {renderLabel('start')}
        <Icon name="arrow-forward" color="hint" size={sizes.smallIcon} />
        {renderLabel('end')}
      </Touchable>
      {isBusy && (
        <ActivityIndicator
          aria-label="Finding the route"
          color={colors.action}
          style={styles.spinner}
        />
      )}
      {!isBusy && toEndpoints(entries) && (
        <IconButton icon="swap-horizontal" label="Swap start and end" onPress={onSwap} />
      )}
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  pill: { paddingRight: spacing.xs },
  labels: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flexShrink: 1 },
  spinner: { width: sizes.touchTarget },
});
