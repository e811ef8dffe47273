import { renderHook } from '@testing-library/react-native';
import { useNetworkState } from 'expo-network';
import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createGoogleMapEngine } from '@/features/map/data/google-map-engine';
import { GoogleArea } from '@/features/map/data/google-shapes';
import { useNativeCamera } from '@/features/map/data/use-native-camera';

import { buildPositionEvent, buildTileArchive, OSLO } from './support/builders';
import { getMapCenter, getMapProps, panMap } from './support/map-actions';
import { storeObjects } from './support/object-actions';
import {
  advanceTime,
  emitFix,
  renderApp,
  runAction,
} from './support/render-app';
import { renderGroupApp } from './support/render-group-app';
import { createTestDevice } from './support/test-device';

const BERGEN = { lat: 60.39, lon: 5.32 };

let device;

beforeEach(async () => {
  device = await createTestDevice();
  useNetworkState.mockReturnValue({ isInternetReachable: true });
});

async function renderOfflineMap() {
  const { offlineMaps } = await renderApp(device);
  device.pickedFile = {
    name: 'map.zip',
    bytes: buildTileArchive(['13/0/0.png']),
  };
  await runAction(offlineMaps.pickAndImportArchive);
}

function moveNativeCamera({ lat, lon }) {
  return runAction(() =>
    getMapProps().instance.setCamera({
      center: { latitude: lat, longitude: lon },
    })
  );
}

it('mounts no map view without a key', async () => {
  await renderApp({
    ...device,
    mapEngine: createGoogleMapEngine({ hasMapKey: false }),
  });

  expect(screen.queryByTestId('MapView')).toBeNull();
});

describe('offline tiles', () => {
  it('cap the zoom on iOS and are scaled on Android', async () => {
    await renderOfflineMap();

    const { maxZoomLevel } = getMapProps();
    const { maximumNativeZ } = screen.getByTestId('UrlTile').props;
    expect({ maxZoomLevel, maximumNativeZ }).toEqual(
      Platform.select({
        ios: { maxZoomLevel: 13 },
        android: { maxZoomLevel: 20, maximumNativeZ: 13 },
      })
    );
  });

  it('have no minimumZ, below which Android throws', async () => {
    await renderOfflineMap();

    expect(screen.getByTestId('UrlTile').props.minimumZ).toBeUndefined();
  });

  it('lie beneath polygons on Android', async () => {
    await renderOfflineMap();

    expect(screen.getByTestId('UrlTile').props.zIndex).toBe(
      Platform.select({ android: -1 })
    );
  });

  it.each([
    [true, 'terrain'],
    [false, 'none'],
  ])(
    'with isInternetReachable %s have the base layer %s',
    async (isInternetReachable, expectedMapType) => {
      useNetworkState.mockReturnValue({ isInternetReachable });

      await renderOfflineMap();

      expect(getMapProps().mapType).toBe(expectedMapType);
    }
  );
});

it('bends the closing edge of an area along its great circle', async () => {
  const positions = [
    { lat: 60, lon: 0 },
    { lat: 59, lon: 1 },
    { lat: 60, lon: 1.8 },
  ];

  const { props } = GoogleArea({ positions });

  expect(props.coordinates).toContainEqual({
    latitude: expect.closeTo(60.00306, 4),
    longitude: expect.closeTo(0.9, 1),
  });
});

it('keeps the order of areas when the largest is selected', async () => {
  const listAreas = () =>
    screen.getAllByTestId('Polygon').map(({ props }) => props.coordinates);
  const services = await renderApp(device);
  await emitFix(device, OSLO);
  const [{ id }] = await storeObjects(services, [
    { kind: 'area', coords: [OSLO, BERGEN, { lat: 63, lon: 10 }] },
    { kind: 'area', coords: [OSLO, BERGEN, { lat: 61, lon: 10 }] },
  ]);
  const expectedAreas = listAreas();

  await runAction(() => services.map.setSelection({ type: 'object', id }));

  expect(listAreas()).toEqual(expectedAreas);
});

it('keeps the order of position histories when an entity is selected', async () => {
  const listLines = () =>
    screen.getAllByTestId('Polyline').map(({ props }) => props.coordinates);
  const buildReports = (lat) => [
    buildPositionEvent({ entityId: 'a', lat, lon: 10.745 }),
    buildPositionEvent({ entityId: 'b', lat, lon: 10.747 }),
  ];
  const { services, emitEvents } = await renderGroupApp();
  await panMap(OSLO);
  await emitEvents(...buildReports(59.912));
  await runAction(() =>
    services.settings.updateSettings({ showPositionHistory: true })
  );
  await advanceTime(1000);
  await emitEvents(...buildReports(59.9121));
  await advanceTime(1000);
  await emitEvents(...buildReports(59.9122));
  const expectedLines = listLines();

  await runAction(() => services.map.setSelection({ type: 'entity', id: 'b' }));

  expect(listLines()).toEqual(expectedLines);
});

describe('a press on a line', () => {
  const stopPropagation = jest.fn();
  let services;

  beforeEach(async () => {
    stopPropagation.mockClear();
    services = await renderApp(device);
    await emitFix(device, OSLO);
    await storeObjects(services, [{ kind: 'line', coords: [OSLO, BERGEN] }]);

    const shape = screen
      .getAllByTestId('Polyline')
      .find(({ props }) => props.tappable);
    await runAction(() => shape.props.onPress({ stopPropagation }));
  });

  it('does not bubble to the map', () => {
    expect(stopPropagation).toHaveBeenCalled();
  });

  it('keeps the selection when Android repeats it on the map', async () => {
    const coordinate = { latitude: OSLO.lat, longitude: OSLO.lon };

    await runAction(() =>
      getMapProps().onPress({
        nativeEvent: { action: 'polyline-press', coordinate },
      })
    );

    expect(services.map.screenStore.getState().selection).not.toBeNull();
  });
});

describe('with the camera on a fix', () => {
  beforeEach(async () => {
    await renderApp(device);
    await emitFix(device, OSLO);
  });

  it('repeats the request when the map is restored', async () => {
    await moveNativeCamera(BERGEN);

    await runAction(getMapProps().onMapReady);

    expect(getMapCenter()).toEqual(OSLO);
  });

  it('repeats no request that a gesture superseded', async () => {
    await panMap(BERGEN);

    await runAction(getMapProps().onMapReady);

    expect(getMapCenter()).toEqual(BERGEN);
  });

  it("keeps Google's logo beneath a tall bottom bar", async () => {
    await runAction(() =>
      fireEvent(screen.getByLabelText('Send my position'), 'layout', {
        nativeEvent: { layout: { height: 600 } },
      })
    );

    expect(getMapProps().mapPadding.bottom).toBe(0);
  });

  it('unmounts the markers of a covered map on Android', async () => {
    await runAction(() => router.navigate('/settings'));

    expect(
      screen.queryAllByTestId('Marker', { includeHiddenElements: true })
    ).toHaveLength(Platform.select({ android: 0, ios: 1 }));
  });
});

it('resumes on Android an animation that new padding cancelled', async () => {
  const ref = { current: null };
  const mapView = { animateCamera: jest.fn(), getCamera: jest.fn() };
  const { result, rerender } = await renderHook(
    (bottom) => useNativeCamera({ ref, padding: { top: 0, bottom } }),
    { initialProps: 0 }
  );
  result.current.mapViewRef.current = mapView;
  ref.current.moveCamera({ center: OSLO, zoom: 14, headingDeg: 0 });
  await rerender(200);

  result.current.cameraHandlers.onRegionChangeComplete();

  expect(mapView.animateCamera).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 })
  );
});
