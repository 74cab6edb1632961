import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadGridProps {
  hasDecimalKey: boolean;
  onCharacter: (character: string) => void;
  onBackspace: () => void;
  onClear: () => void;
}

export function KeypadGrid({
  hasDecimalKey,
  onCharacter,
  onBackspace,
  onClear,
}: KeypadGridProps): ReactElement {
  const styles = useStyles();
  const renderKey = (character: string): ReactElement => (
    <Touchable
      key={character}
      aria-label={character === '.' ? 'Decimal point' : character}
      onPress={() => onCharacter(character)}
      style={styles.key}
    >
      <AppText variant="figure">{character}</AppText>
    </Touchable>
  );
  return (
    <View style={styles.grid}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits}>{[...digits].map(renderKey)}</Row>
      ))}
      <Row>
        {hasDecimalKey ? renderKey('.') : <View style={styles.emptyKey} />}
        {renderKey('0')}
        <Touchable
          aria-label="Backspace"
          onPress={onBackspace}
          onLongPress={onClear}
          style={styles.key}
        >
          <Icon name="backspace-outline" color="text" size={sizes.largeIcon} />
        </Touchable>
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { gap: spacing.sm },
  key: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: sizes.control,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  emptyKey: { flex: 1 },
}));
