import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from '../../theme';

const A_FEW_STREETS = { latitudeDelta: 0.006, longitudeDelta: 0.006 };

const BoxMap = ({ lat, lng, title, style }) => {
  const { dark, colors } = useTheme();
  const coordinate = { latitude: lat, longitude: lng };

  return (
    <View accessible role="img" aria-label={title} pointerEvents="none" style={style}>
      <MapView
        liteMode
        toolbarEnabled={false}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        region={{ ...coordinate, ...A_FEW_STREETS }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={coordinate} title={title} pinColor={colors.brand} />
      </MapView>
    </View>
  );
};

export default BoxMap;
