import { Children } from 'react';
import { View } from 'react-native';
import BelowTheFold from '../states/BelowTheFold';
import PanelSlice from './PanelSlice';

/** Grouped rows with hairlines between them. Those after the first `screenful` are mounted a moment later. */
const Panel = ({ screenful, children, ...rest }) => {
  const slices = Children.toArray(children).map((row, index, rows) => (
    <PanelSlice key={row.key} first={index === 0} last={index === rows.length - 1}>
      {row}
    </PanelSlice>
  ));
  return <View {...rest}>{screenful ? <BelowTheFold after={screenful}>{slices}</BelowTheFold> : slices}</View>;
};

export default Panel;
