import * as Mapbox from '@rnmapbox/maps';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { SAMPLE_SHOPS } from '../../dev/registry/sampleShops';
import { createDeviceShopMap } from './shopMap';

const mockSetCamera = jest.fn();
const mockRenderSource = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
    StyleURL: { Dark: 'dark' },
    MapView: (props) => createElement('MapView', { testID: 'map', ...props }),
    Images: 'Images',
    CircleLayer: 'CircleLayer',
    SymbolLayer: 'SymbolLayer',
    Camera: function Camera({ ref }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return null;
    },
    ShapeSource: function ShapeSource({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ getClusterExpansionZoom: async () => 11 }));
      mockRenderSource(props.id);
      return createElement('ShapeSource', { testID: props.id, ...props });
    },
  };
});
jest.mock('@react-native-vector-icons/ionicons', () => ({
  Ionicons: { getImageSource: async () => ({ uri: 'file:///icon.png', scale: 3 }) },
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));

async function renderMap(mapboxToken = 'pk.test') {
  const { View } = createDeviceShopMap({ mapboxToken });
  const props = {
    shops: SAMPLE_SHOPS,
    center: { lat: 35.6, lon: 139.6 },
    riderPosition: null,
    selectedShop: null,
    coveredHeight: 200,
    language: 'ja',
    onSelectShop: jest.fn(),
    onLoad: jest.fn(),
  };
  await renderAsync(<View {...props} />);
  return { props, update: (changes) => screen.rerenderAsync(<View {...props} {...changes} />) };
}

function pressFeature(feature) {
  return act(() => screen.getByTestId('shops').props.onPress({ features: [feature] }));
}

beforeEach(() => jest.resetAllMocks());

describe('Mapbox adapter', () => {
  it('does not start Mapbox without a token', async () => {
    await renderMap(null);

    expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('creates no map until the token is set', async () => {
    Mapbox.setAccessToken.mockReturnValue(new Promise(() => {}));

    await renderMap();

    expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('turns telemetry off', async () => {
    await renderMap();

    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('draws nothing when Mapbox fails to start', async () => {
    Mapbox.setAccessToken.mockRejectedValue(new Error('setAccessToken failed'));

    await renderMap();

    expect(screen.toJSON()).toBeNull();
  });

  it('reports that the map has loaded', async () => {
    const { props } = await renderMap();

    fireEvent(screen.getByTestId('map'), 'didFinishLoadingMap');

    expect(props.onLoad).toHaveBeenCalled();
  });

  it('puts every shop in one clustered source, longitude first', async () => {
    await renderMap();

    const { cluster, shape } = screen.getByTestId('shops').props;
    expect(cluster).toBe(true);
    expect(shape.features.map(({ geometry }) => geometry.coordinates)).toEqual(
      SAMPLE_SHOPS.map(({ lat, lon }) => [lon, lat]),
    );
  });

  it('does not render the clustered source again when a shop is selected', async () => {
    const { update } = await renderMap();
    mockRenderSource.mockClear();

    await update({ selectedShop: SAMPLE_SHOPS[0] });

    expect(mockRenderSource).not.toHaveBeenCalledWith('shops');
  });

  it('selects the shop of a pressed pin', async () => {
    const { props } = await renderMap();

    await pressFeature(screen.getByTestId('shops').props.shape.features[1]);

    expect(props.onSelectShop).toHaveBeenCalledWith(SAMPLE_SHOPS[1].id);
  });

  it('pans to show the selected shop above its card', async () => {
    const { update } = await renderMap();

    await update({ selectedShop: SAMPLE_SHOPS[0] });

    expect(mockSetCamera.mock.lastCall[0]).toMatchObject({
      centerCoordinate: [SAMPLE_SHOPS[0].lon, SAMPLE_SHOPS[0].lat],
      padding: { paddingBottom: 200 },
    });
  });

  it('zooms into a pressed cluster', async () => {
    await renderMap();

    await pressFeature({
      geometry: { type: 'Point', coordinates: [135, 34] },
      properties: { cluster: true },
    });

    expect(mockSetCamera).toHaveBeenLastCalledWith(
      expect.objectContaining({ centerCoordinate: [135, 34], zoomLevel: 11 }),
    );
  });

  it('moves the camera to a new centre', async () => {
    const { update } = await renderMap();

    await update({ center: { lat: 43, lon: 141 } });

    expect(mockSetCamera).toHaveBeenLastCalledWith(
      expect.objectContaining({ centerCoordinate: [141, 43] }),
    );
  });
});
