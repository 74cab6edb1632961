import { type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextField } from '@/components/fields/TextField';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PinBadge } from '@/components/PinBadge';
import { Row } from '@/components/Row';
import { type AddressEntry, describeLocation, type EndpointName } from '@/domain/addresses';
import { sizes, spacing } from '@/theme';

const LABELS: Record<EndpointName, string> = { start: 'Start address', end: 'End address' };

interface AddressFieldProps {
  name: EndpointName;
  entry: AddressEntry;
  error: string | undefined;
  accessory: ReactNode;
  inputRef: RefObject<TextInput | null>;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** An address with the place that it matched beneath it, so that a wrong match is noticed. */
export function AddressField({
  name,
  entry,
  inputRef,
  onChangeText,
  onSubmit,
  ...fieldProps
}: AddressFieldProps): ReactElement {
  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        label={LABELS[name]}
        inputRef={inputRef}
        value={entry.text}
        placeholder="Town or address"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType={name === 'start' ? 'next' : 'search'}
        submitBehavior="submit"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        leading={<PinBadge icon={{ kind: name }} style={styles.badge} />}
        trailing={
          entry.text !== '' && (
            <IconButton
              icon="close-circle"
              color="hint"
              label={`Clear ${name} address`}
              onPress={clearText}
            />
          )
        }
      />
      {entry.location && (
        <Row style={styles.match}>
          <Icon name="checkmark-circle" color="saved" size={sizes.smallIcon} />
          <AppText testID={`${name}-match`} variant="hint" color="label" style={styles.matchText}>
            {describeLocation(entry.location)}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  badge: { marginLeft: spacing.md },
  match: { alignItems: 'flex-start', columnGap: spacing.xs },
  matchText: { flex: 1 },
});
