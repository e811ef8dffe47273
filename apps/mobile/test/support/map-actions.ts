import { screen } from 'expo-router/testing-library';

import { runAction } from './render-app';

export function getMapProps() {
  return screen.getByTestId('MapView').props;
}

export function getMapCenter() {
  const { latitude, longitude } = getMapProps().instance.camera.center;
  return { lat: latitude, lon: longitude };
}

export function pressMap({ lat, lon }) {
  const coordinate = { latitude: lat, longitude: lon };
  return runAction(() =>
    getMapProps().onPress({ nativeEvent: { coordinate } })
  );
}

export function longPressMap({ lat, lon }) {
  const coordinate = { latitude: lat, longitude: lon };
  return runAction(() =>
    getMapProps().onLongPress({ nativeEvent: { coordinate } })
  );
}

export function panMap({ lat, lon }) {
  return runAction(() => {
    const { onRegionChangeStart, instance } = getMapProps();
    onRegionChangeStart({}, { isGesture: true });
    instance.setCamera({ center: { latitude: lat, longitude: lon } });
  });
}
