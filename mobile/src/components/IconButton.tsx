import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={style}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
