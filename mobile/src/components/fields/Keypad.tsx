import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createStyleHook, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { PopupSheet } from '../PopupSheet';
import { FieldBox } from './FieldBox';
import { FieldMessage } from './FieldMessage';
import { KeypadGrid } from './KeypadGrid';

const DISPLAY_MIN_HEIGHT = 64;

interface KeypadProps {
  label: string;
  value: string;
  unit: string;
  hasDecimalKey: boolean;
  message: string | undefined;
  headerAction?: ReactNode;
  /** Short lines beside the value. */
  details?: ReactNode[];
  onEdit: (editedText: string) => void;
  onClose: () => void;
}

export function Keypad({
  label,
  value,
  unit,
  hasDecimalKey,
  message,
  headerAction,
  details = [],
  onEdit,
  onClose,
}: KeypadProps): ReactElement {
  const styles = useStyles();
  // As in a text input, the value opens selected and the first key replaces it.
  const [isValueSelected, setIsValueSelected] = useState(true);

  function editText(editedText: string): void {
    setIsValueSelected(false);
    onEdit(editedText);
  }

  return (
    <PopupSheet title={label} headerAction={headerAction} onClose={onClose}>
      <FieldBox focused accessible role="status" aria-live="polite" style={styles.display}>
        <AppText variant="title" style={isValueSelected && styles.selected}>
          {value}
        </AppText>
        <AppText color="hint" style={styles.unit}>
          {unit}
        </AppText>
        <View style={styles.details}>
          {details.map((detail, index) => (
            <AppText key={index} variant="hint" color="hint" tabular>
              {detail}
            </AppText>
          ))}
        </View>
      </FieldBox>
      <FieldMessage message={message} />
      <KeypadGrid
        hasDecimalKey={hasDecimalKey}
        onCharacter={(character) => editText(isValueSelected ? character : value + character)}
        onBackspace={() => editText(value.slice(0, -1))}
        onClear={() => editText('')}
      />
      <Button label="Done" onPress={onClose} />
    </PopupSheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  display: {
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: DISPLAY_MIN_HEIGHT,
    paddingHorizontal: spacing.md,
  },
  selected: { borderRadius: spacing.xs, backgroundColor: colors.actionTint },
  unit: { flexGrow: 1 },
  details: { alignItems: 'flex-end' },
}));
