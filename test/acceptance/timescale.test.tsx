import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import {
  CHART_TOP_PADDING,
  MIN_ROW_HEIGHT,
} from '@/components/screens/timescale/chart/chartMetrics';
import { TIME_INTERVALS } from '@/constants/timescale/intervals';
import { getTestPosition } from '@/test/fixtures/testWalk';
import {
  advanceTime,
  emitFix,
  launchApp,
  launchOnRouteMap,
  launchWithWalk,
  press,
} from '@/test/support/appDriver';
import { createTestPhone } from '@/test/support/testPhone';
import { createChartLayout, getOffsetAtAge } from '@/utils/timescale/chartLayout';

// Reanimated reads the system's reduced motion setting once, when it is imported.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

const CRYOGENIAN_POSITION = getTestPosition(200);
const SILURIAN_POSITION = getTestPosition(700);
const UNMAPPED_POSITION = getTestPosition(1900);
const ANIMATION_TIMEOUT_MS = 2000;
const BODY_HEIGHT = 700;

// React Native's test window has a font scale of 2, which the chart limits to 1.3.
const LAYOUT = createChartLayout(MIN_ROW_HEIGHT * 1.3);

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
  scrollTo.mockClear();
});

async function openTimescale() {
  await press('Timescale');
  fireEvent(screen.getByTestId('timescale-body'), 'layout', {
    nativeEvent: { layout: { height: BODY_HEIGHT } },
  });
  await advanceTime();
}

async function openTimescaleWithoutWalk() {
  await launchApp(await createTestPhone({ deviceState: { connectionType: 'none' } }));
  await openTimescale();
}

async function openTimescaleAt(position: { lat: number; lon: number }) {
  const phone = await launchOnRouteMap();
  await emitFix(phone, position);
  await openTimescale();
  return phone;
}

const queryMarker = () => screen.queryByLabelText(/^(You|Last rock|Photo): /);
const getMarkerOffset = () => getAnimatedStyle(queryMarker()).transform[0].translateY;

describe('the marker', () => {
  test('acceptance check 7: animates to 425 Ma within the Silurian', async () => {
    await openTimescaleAt(SILURIAN_POSITION);
    const silurianRow = LAYOUT.rows.find(({ interval }) => interval.id === 'silurian')!;

    await advanceTime(500);
    expect(getMarkerOffset()).toBeGreaterThan(0);
    expect(getMarkerOffset()).toBeLessThan(silurianRow.top);

    await advanceTime(ANIMATION_TIMEOUT_MS);
    const fractionOfRow = (425 - 419.62) / (443.1 - 419.62);
    expect(getMarkerOffset()).toBeCloseTo(silurianRow.top + fractionOfRow * silurianRow.height);
    expect(queryMarker()).toHaveAccessibleName('You: 425 million years, Silurian');
  });

  test('is scrolled into the area above the sheet', async () => {
    await openTimescaleAt(SILURIAN_POSITION);
    const { y } = scrollTo.mock.lastCall![0] as { y: number };
    const markerScreenY = getOffsetAtAge(LAYOUT, 425) + CHART_TOP_PADDING - y;
    expect(markerScreenY).toBeGreaterThan(0);
    expect(markerScreenY).toBeLessThan(BODY_HEIGHT / 3);
  });

  test('moves and scrolls without animation when motion is reduced', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    await openTimescaleAt(SILURIAN_POSITION);
    await advanceTime(50);
    expect(getMarkerOffset()).toBe(getOffsetAtAge(LAYOUT, 425));
    expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ animated: false }));
  });

  test('follows the walker onto another rock, with its period’s sheet', async () => {
    const phone = await openTimescaleAt(SILURIAN_POSITION);
    await emitFix(phone, CRYOGENIAN_POSITION);
    await advanceTime(ANIMATION_TIMEOUT_MS);
    expect(getMarkerOffset()).toBeCloseTo(getOffsetAtAge(LAYOUT, 675));
    expect(screen.getByRole('heading', { name: 'Cryogenian' })).toBeOnTheScreen();
  });

  test('does not take over from a period that the user is reading', async () => {
    const phone = await openTimescaleAt(SILURIAN_POSITION);
    await press(/^Jurassic,/);
    scrollTo.mockClear();
    await emitFix(phone, CRYOGENIAN_POSITION);
    expect(screen.getByRole('heading', { name: 'Jurassic' })).toBeOnTheScreen();
    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('can be returned to from another period', async () => {
    await openTimescaleAt(SILURIAN_POSITION);
    await press(/^Jurassic,/);
    await press('Show the marker');
    expect(screen.getByRole('heading', { name: 'Silurian' })).toBeOnTheScreen();
  });

  test('does not take over from an expanded sheet', async () => {
    const phone = await openTimescaleAt(SILURIAN_POSITION);
    await press('Read more');
    await emitFix(phone, CRYOGENIAN_POSITION);
    expect(screen.getByRole('heading', { name: 'Silurian' })).toBeOnTheScreen();
  });

  test('is uncovered by "Show the marker"', async () => {
    await openTimescaleAt(SILURIAN_POSITION);
    await press('Read more');
    await press('Show the marker');
    expect(screen.getByRole('button', { name: 'Read more' })).toBeOnTheScreen();
  });

  test('is absent until a rock has been found', async () => {
    await openTimescaleAt(UNMAPPED_POSITION);
    expect(queryMarker()).toBeNull();
  });

  test('holds outside every polygon, labelled "Last rock"', async () => {
    const phone = await openTimescaleAt(SILURIAN_POSITION);
    await emitFix(phone, UNMAPPED_POSITION);
    await advanceTime(ANIMATION_TIMEOUT_MS);
    expect(screen.getByText('Last rock')).toBeOnTheScreen();
    expect(getMarkerOffset()).toBeCloseTo(getOffsetAtAge(LAYOUT, 425));
  });

  test('follows the photo’s rock on a virtual walk', async () => {
    await launchWithWalk();
    await press('Virtual walk');
    await press('Next photo');
    await press('Next photo');
    await openTimescale();
    expect(queryMarker()).toHaveAccessibleName('Photo: 425 million years, Silurian');
  });

  test('holds the last rock at a photo without mapped geology', async () => {
    await launchWithWalk();
    await press('Virtual walk');
    for (let photoIndex = 0; photoIndex < 5; photoIndex++) await press('Next photo');
    await openTimescale();
    expect(queryMarker()).toHaveAccessibleName('Last rock: 244 million years, Triassic');
  });
});

describe('the period sheet', () => {
  test('gives rounded estimates, compared with today', async () => {
    await openTimescaleWithoutWalk();
    await press(/^Silurian,/);
    for (const label of [
      'Carbon dioxide: about 785 ppm, 425 ppm today',
      'Oxygen: about 16 %, 21% today',
      'Mean temperature: about 17 °C, 15 °C today',
      'Sea level: about +91 m, relative to today',
      'Extinction rate: Elevated',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('lists ice ages, basalt eruptions, impacts and the tectonic setting', async () => {
    await openTimescaleWithoutWalk();
    await press(/^Paleogene,/);
    for (const kind of ['Ice age', 'Basalt eruption', 'Impact', 'Tectonic setting']) {
      expect(screen.getByText(new RegExp(`^${kind} ·`))).toBeOnTheScreen();
    }
  });

  test('says where Britain lay only where that is known', async () => {
    await openTimescaleWithoutWalk();
    await press(/^Silurian,/);
    expect(screen.getByText('About 18° south')).toBeOnTheScreen();
    await press(/^Cambrian,/);
    expect(screen.queryByText('Where Britain lay')).toBeNull();
  });

  test('shows "No reliable estimate" for each missing figure', async () => {
    await openTimescaleWithoutWalk();
    await press(/^Cryogenian,/);
    expect(screen.getAllByText('No reliable estimate')).toHaveLength(5);
  });

  test('shows a published range where there is no mean', async () => {
    await openTimescaleWithoutWalk();
    await press(/^Eoarchean,/);
    expect(screen.getByText('2,800–700,000')).toBeOnTheScreen();
  });

  test('warns that the Quaternary sea level omits the ice ages', async () => {
    await openTimescaleWithoutWalk();
    await press(/^Quaternary,/);
    expect(screen.getByText(/leaves out the ice ages/)).toBeOnTheScreen();
  });

  test('closes when its row is pressed again', async () => {
    await openTimescaleWithoutWalk();
    await press(/^Silurian,/);
    await press(/^Silurian,/);
    expect(screen.queryByRole('heading', { name: 'Silurian' })).toBeNull();
  });

  test('collapses on Android’s back button', async () => {
    const phone = await openTimescaleAt(SILURIAN_POSITION);
    await press('Read more');
    act(() => void phone.adapters.appLifecycle.pressBackButton());
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Read more' })).toBeOnTheScreen();
  });

  test('opens the era that holds the period', async () => {
    await openTimescaleWithoutWalk();
    await press(/^Silurian,/);
    await press(/^Part of the Paleozoic era/);
    expect(screen.getByRole('heading', { name: 'Paleozoic' })).toBeOnTheScreen();
  });

  test('opens on the period of a rock sheet', async () => {
    await launchWithWalk();
    await press('Virtual walk');
    await press(/^The rock here: Malverns Complex/);
    await press(/^Cryogenian, 680–670 million years ago/);
    expect(screen.getByRole('heading', { name: 'Cryogenian' })).toBeOnTheScreen();
  });
});

test('names every eon, era and period offline, before any download', async () => {
  await openTimescaleWithoutWalk();
  for (const { name, rank } of TIME_INTERVALS) {
    expect(screen.getByText(new RegExp(`^${name}( ${rank})?$`))).toBeOnTheScreen();
  }
});

test('credits its sources', async () => {
  await openTimescaleWithoutWalk();
  await press('Sources');
  expect(screen.getByText(/International Commission on Stratigraphy, CC BY 4.0/)).toBeOnTheScreen();
});
