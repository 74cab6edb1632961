import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from '../AppText';
import { InfoButton } from '../InfoButton';
import { Row } from '../Row';
import { FieldMessage } from './FieldMessage';

export interface FieldProps {
  label: string;
  /** The tooltip's text. */
  help?: string;
  /** Sits opposite the label. */
  accessory?: ReactNode;
  error?: string;
  ref?: Ref<View>;
}

/** A control with its label and tooltip above it and its error below. */
export function Field({
  label,
  help,
  accessory,
  error,
  ref,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View ref={ref} collapsable={false}>
      <Row spread>
        <View style={styles.label}>
          <AppText variant="label" color="label" style={styles.labelText}>
            {label}
          </AppText>
          {help !== undefined && <InfoButton title={label} help={help} />}
        </View>
        {accessory}
      </Row>
      <View style={styles.control}>
        {children}
        <FieldMessage message={error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  labelText: { flexShrink: 1, marginRight: -spacing.xs },
  control: { gap: spacing.sm },
});
