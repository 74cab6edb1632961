import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { NumberKind } from '@/domain/numberEntry';

import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Field, type FieldProps } from './Field';
import { FieldBox } from './FieldBox';
import { Keypad } from './Keypad';
import { NumberInput } from './NumberInput';
import { StepButton } from './StepButton';
import { useNumberEntry } from './useNumberEntry';

export interface NumberFieldProps extends FieldProps {
  help: string;
  value: string;
  unit: string;
  onChangeText: (text: string) => void;
  kind?: NumberKind;
  /** A message about a refused edit. Unlike `error`, it does not mark the value invalid. */
  notice?: string;
  /** Adds − and + buttons. Returns the value one step away, or `null` at a limit. */
  getSteppedValue?: (direction: 1 | -1) => number | null;
  keypadAction?: ReactNode;
  keypadDetails?: ReactNode[];
}

/** A numeric field with its tooltip and popup keypad. */
export function NumberField({
  value,
  unit,
  onChangeText,
  kind = 'decimal',
  error,
  notice,
  getSteppedValue,
  keypadAction,
  keypadDetails,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { label } = fieldProps;
  const { refusal, editText, clearRefusal } = useNumberEntry(value, kind, onChangeText);
  const [isFocused, setIsFocused] = useState(false);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const message = refusal ?? notice ?? error;

  function handleBlur(): void {
    setIsFocused(false);
    clearRefusal();
  }

  function openKeypad(): void {
    Keyboard.dismiss();
    setIsKeypadOpen(true);
  }

  function closeKeypad(): void {
    setIsKeypadOpen(false);
    clearRefusal();
  }

  function renderStepButton(direction: 1 | -1): ReactNode {
    if (!getSteppedValue) return null;
    const steppedValue = getSteppedValue(direction);
    return (
      <StepButton
        label={label}
        direction={direction}
        disabled={steppedValue === null}
        onStep={() => onChangeText(String(steppedValue))}
      />
    );
  }

  return (
    <Field {...fieldProps} error={isKeypadOpen ? undefined : message}>
      <Row>
        {renderStepButton(-1)}
        <FieldBox focused={isFocused} invalid={Boolean(error)} style={styles.box}>
          <NumberInput
            aria-label={label}
            value={value}
            unit={unit}
            inputMode={kind === 'integer' ? 'numeric' : 'decimal'}
            onChangeText={editText}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
          />
          <IconButton
            icon="keypad-outline"
            label={`Keypad for ${label}`}
            color="label"
            onPress={openKeypad}
          />
        </FieldBox>
        {renderStepButton(1)}
      </Row>
      {isKeypadOpen && (
        <Keypad
          label={label}
          value={value}
          unit={unit}
          hasDecimalKey={kind !== 'integer'}
          message={message}
          headerAction={keypadAction}
          details={keypadDetails}
          onEdit={editText}
          onClose={closeKeypad}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });
