import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAP_UNMOUNT_DELAY_MS } from '@/components/map/MapCanvas';
import { getMapProps } from '@/test/fakes/FakeMapRenderer';
import { createTestWalk, getTestPosition, TEST_START } from '@/test/fixtures/testWalk';
import {
  advanceTime,
  emitFix,
  launchOnRouteMap,
  press,
  setDeviceState,
  walkTestRoute,
} from '@/test/support/appDriver';
import {
  findOverlay,
  getVisibilities,
  panMap,
  pressMap,
  pressMarker,
} from '@/test/support/mapDriver';

const ROUTE_BOUNDS = createTestWalk().manifest.details.bbox;

describe('camera', () => {
  it('frames the route until there is a fix', async () => {
    await launchOnRouteMap();

    expect(getMapProps().camera).toMatchObject({ bounds: ROUTE_BOUNDS });
  });

  it('follows the walker', async () => {
    const phone = await launchOnRouteMap();

    await walkTestRoute(phone, 0, 25);

    expect(getMapProps().camera).toMatchObject({ center: getTestPosition(25) });
  });

  it('stays while the position drifts by a few metres', async () => {
    const phone = await launchOnRouteMap();
    await emitFix(phone, getTestPosition(100));
    const { camera } = getMapProps();

    await emitFix(phone, getTestPosition(104));

    expect(getMapProps().camera).toBe(camera);
  });

  it('keeps the dot below the title and its banners', async () => {
    const phone = await launchOnRouteMap();
    await emitFix(phone, TEST_START);

    fireEvent(screen.getByLabelText('Map layers'), 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });

    expect(getMapProps().camera.padding.top).toBeGreaterThan(200);
  });

  it('stays for ten fixes after a pan', async () => {
    const phone = await launchOnRouteMap();
    await emitFix(phone, TEST_START);
    const { camera } = getMapProps();

    panMap();
    await walkTestRoute(phone, 10, 100, 10);

    expect(getMapProps().camera).toBe(camera);
  });

  it('follows again after Recentre', async () => {
    const phone = await launchOnRouteMap();
    await emitFix(phone, TEST_START);
    panMap();

    await press('Recentre');
    await emitFix(phone, getTestPosition(10));

    expect(getMapProps().camera).toMatchObject({ center: getTestPosition(10) });
  });

  it('shows the whole route on request', async () => {
    const phone = await launchOnRouteMap();
    await emitFix(phone, TEST_START);

    await press('Show the whole route');

    expect(getMapProps().camera).toMatchObject({ bounds: ROUTE_BOUNDS });
  });

  it('frames the route and points to the start while the walker is outside the map', async () => {
    const phone = await launchOnRouteMap();

    await emitFix(phone, getTestPosition(0, 12_000));

    expect(getMapProps().camera).toMatchObject({ bounds: ROUTE_BOUNDS });
    expect(screen.getByText('Start is 12.0 km west')).toBeVisible();
    expect(findOverlay('walker')).toBeDefined();
  });
});

describe('layers', () => {
  it.each([
    ['Stiles', 'stile'],
    ['Gates', 'gate'],
    ['Footbridges', 'footbridge'],
    ['Parking', 'parking'],
    ['Toilets', 'toilet'],
    ['Cafés', 'cafe'],
    ['Points of interest', 'pointOfInterest'],
    ['Selfie spots', 'selfie'],
    ['Railways', 'railway'],
    ['Canals', 'canal'],
    ['Mines', 'mine'],
    ['Quarries', 'quarry'],
    ['Kilns', 'kiln'],
  ])('hides and shows %s', async (label, category) => {
    await launchOnRouteMap();
    await press('Map layers');

    await press(label, 'switch');
    expect(getVisibilities(category)).toEqual(['none']);
    await press(label, 'switch');
    expect(getVisibilities(category)).toEqual(['visible']);
  });

  it('leaves the other categories visible', async () => {
    await launchOnRouteMap();
    await press('Map layers');

    await press('Gates', 'switch');

    expect(getVisibilities('stile')).toEqual(['visible']);
  });

  it('remembers a hidden category when the map opens again', async () => {
    await launchOnRouteMap();
    await press('Map layers');
    await press('Gates', 'switch');
    await press('Close');

    await press('Back');
    await press('Start walk');

    expect(getVisibilities('gate')).toEqual(['none']);
  });

  it('leaves the layers of the geology map as they are', async () => {
    await launchOnRouteMap();
    await press('Map layers');
    await press('Mines', 'switch');
    await press('Close');

    await press('Geology');

    expect(getVisibilities('mine')).toEqual(['visible']);
  });
});

describe('scale bar', () => {
  it('shows a round distance for the viewport', async () => {
    await launchOnRouteMap();

    act(() => getMapProps().onViewportChange({ bounds: [-2.4, 52.1, -2.3, 52.2], zoom: 14 }));

    expect(screen.getByLabelText(/^Map scale: the bar is 200\sm$/)).toBeVisible();
  });
});

describe('cards', () => {
  it("shows a waypoint's text and photo", async () => {
    await launchOnRouteMap();

    await pressMarker('waypoint-gate');

    expect(screen.getByText('Text of the gate')).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Enlarge the photo of Title of the gate' }),
    ).toBeVisible();
  });

  it("shows a history feature's name, kind and period", async () => {
    await launchOnRouteMap();

    await pressMarker('history-railway');

    expect(screen.getByText('Old railway')).toBeVisible();
    expect(screen.getByText('Former railway · 1850–1950')).toBeVisible();
  });

  it('closes the card on a press elsewhere on the map', async () => {
    await launchOnRouteMap();
    await pressMarker('waypoint-gate');

    await pressMap(TEST_START);

    expect(screen.queryByText('Text of the gate')).toBeNull();
  });

  it('resumes following when the card closes', async () => {
    const phone = await launchOnRouteMap();
    await emitFix(phone, TEST_START);
    await pressMarker('waypoint-gate');

    await press('Close');

    expect(getMapProps().camera).toMatchObject({ center: TEST_START });
  });
});

describe('panel', () => {
  it('names the rock underfoot, and opens its sheet', async () => {
    const phone = await launchOnRouteMap();
    await emitFix(phone, getTestPosition(700));

    await press('Under your feet: Aymestry Limestone, Silurian, 425 million years');

    expect(screen.getByText(/Fauna of the Aymestry Limestone/)).toBeVisible();
  });

  it('keeps the readout and the buttons when collapsed', async () => {
    const phone = await launchOnRouteMap();
    await emitFix(phone, TEST_START);

    await press('Hide the rock and profile');

    expect(screen.queryByText('Malverns Complex')).toBeNull();
    expect(screen.getByRole('button', { name: /^Grid reference SO/ })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Report' })).toBeVisible();
  });
});

describe('credit', () => {
  it("shows the walk's notice with the map credit", async () => {
    await launchOnRouteMap({ walks: [createTestWalk({ notice: 'Not for navigation' })] });

    expect(screen.getByText('Not for navigation · Test map data')).toBeVisible();
  });
});

describe('out of sight', () => {
  it('unmounts the map under another screen', async () => {
    await launchOnRouteMap();

    await press('Timescale');
    await advanceTime(MAP_UNMOUNT_DELAY_MS);

    expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
  });

  it('reopens the map where the walker left it', async () => {
    const bounds = [-2.4, 52.1, -2.3, 52.2];
    await launchOnRouteMap();
    act(() => getMapProps().onViewportChange({ bounds, zoom: 13 }));
    await press('Geology');
    await advanceTime(MAP_UNMOUNT_DELAY_MS);

    await press('Back');

    expect(getMapProps().initialCamera).toEqual({ bounds });
  });

  it('sends the map no update in the background', async () => {
    const phone = await launchOnRouteMap();
    await press('Record');
    await walkTestRoute(phone, 0, 50);
    await setDeviceState(phone, { isForeground: false });
    const props = getMapProps();

    await walkTestRoute(phone, 75, 150);

    expect(getMapProps()).toBe(props);
  });
});
