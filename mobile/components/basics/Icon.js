import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from '../../src/theme';

const Icon = ({ name, size = 20, tone = 'inkSoft', style }) => {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[tone]} style={style} />;
};

export default memo(Icon);
