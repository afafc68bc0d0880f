import { Children } from 'react';
import { View } from 'react-native';
import PanelSlice from './PanelSlice';

/** Grouped rows with hairlines between them. */
const Panel = ({ children, ...rest }) => (
  <View {...rest}>
    {Children.toArray(children).map((row, index, rows) => (
      <PanelSlice key={row.key} first={index === 0} last={index === rows.length - 1}>
        {row}
      </PanelSlice>
    ))}
  </View>
);

export default Panel;
