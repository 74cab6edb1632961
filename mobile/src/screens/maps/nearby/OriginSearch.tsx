import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { FloatingPill, MAX_MAP_TEXT_SCALE } from '@/components/map/FloatingPill';
import { pageStyles } from '@/components/Page';
import { Touchable } from '@/components/Touchable';
import { ADDRESS_NOT_FOUND_MESSAGE, validateAddress } from '@/domain/addresses';
import { LocationFailureBanner } from '@/screens/LocationFailureBanner';
import { RouteFailureBanner } from '@/screens/RouteFailureBanner';
import { type ColorName, createStyleHook, sizes, spacing, typography, useTheme } from '@/theme';

import type { SearchOriginState } from './useSearchOrigin';

const FIELD_LABEL = 'Search a town or address';

/** The search field and "Use my location", with their failures beneath. */
export function OriginSearch({
  origin,
  locationFix,
  addressLookup,
  locateUser,
  searchAddress,
  cancelAddressSearch,
}: SearchOriginState): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const isNotFound = addressLookup.value === null;
  const validationMessage = text.trim() ? validateAddress(text)?.message : undefined;
  const errorMessage = isNotFound ? ADDRESS_NOT_FOUND_MESSAGE : validationMessage;

  // The field shows the matched name, so that the wrong Springfield is noticed.
  const matchedOrigin = origin?.source === 'address' ? origin : null;
  const [shownOrigin, setShownOrigin] = useState(matchedOrigin);
  if (matchedOrigin !== shownOrigin) {
    setShownOrigin(matchedOrigin);
    setText(matchedOrigin?.label ?? '');
  }

  function editText(nextText: string): void {
    setText(nextText);
    cancelAddressSearch();
  }

  function clearText(): void {
    editText('');
    inputRef.current?.focus();
  }

  function submitText(): void {
    if (!validateAddress(text)) searchAddress(text.trim());
  }

  return (
    <View style={[pageStyles.column, styles.stack]}>
      <FloatingPill style={[styles.pill, isFocused && styles.focused]}>
        <BusyIcon name="search" color="hint" isBusy={addressLookup.status === 'loading'} />
        <TextInput
          ref={inputRef}
          aria-label={FIELD_LABEL}
          placeholder={FIELD_LABEL}
          placeholderTextColor={colors.hint}
          value={text}
          onChangeText={editText}
          onSubmitEditing={submitText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          enterKeyHint="search"
          autoCapitalize="words"
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton icon="close-circle" color="hint" label="Clear search" onPress={clearText} />
        )}
        <Touchable
          aria-label="Use my location"
          aria-busy={locationFix.isLocating}
          onPress={locateUser}
        >
          <BusyIcon name="locate" color="action" isBusy={locationFix.isLocating} />
        </Touchable>
      </FloatingPill>
      {errorMessage && <Banner icon="alert-circle" tone="error" message={errorMessage} />}
      {addressLookup.status === 'failed' && (
        <RouteFailureBanner failure="offline" onRetry={addressLookup.retry} />
      )}
      {locationFix.failure && !errorMessage && addressLookup.status !== 'failed' && (
        <LocationFailureBanner failure={locationFix.failure} onRetry={locateUser} />
      )}
    </View>
  );
}

function BusyIcon({
  name,
  color,
  isBusy,
}: {
  name: IconName;
  color: ColorName;
  isBusy: boolean;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return isBusy ? (
    <ActivityIndicator aria-hidden color={colors.action} style={styles.spinner} />
  ) : (
    <Icon name={name} color={color} />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stack: { gap: spacing.sm, pointerEvents: 'box-none' },
  pill: {
    minHeight: sizes.control,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: sizes.focusBorder,
    borderColor: colors.card,
  },
  focused: { borderColor: colors.action },
  spinner: { width: sizes.icon },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
