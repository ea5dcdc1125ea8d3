import type { Facility } from '@/utils/walkPackage/catalogueSchema';
import type { WaypointType } from '@/utils/walkPackage/contentSchemas';

import type { CrossingKind, LandmarkKind } from '../pictures/types';

interface FacilityText {
  appearance: LandmarkKind;
  title: string;
  texts: string[];
}

export const FACILITY_TEXTS: Record<Facility, FacilityText> = {
  parking: {
    appearance: 'carPark',
    title: 'Car park',
    texts: [
      'It fills early on fine weekends.',
      'There is room for about twenty cars.',
      'A board by the entrance has a map of the local paths.',
    ],
  },
  toilet: {
    appearance: 'toilets',
    title: 'Toilets',
    texts: ['They are open in daylight hours.', 'There is a tap outside for filling bottles.'],
  },
  cafe: {
    appearance: 'cafe',
    title: 'Café',
    texts: [
      'It serves tea, soup and cake, and muddy boots are welcome.',
      'There are tables outside and a water bowl for dogs.',
      'It sells sandwiches to take with you.',
    ],
  },
};

interface BarrierText {
  type: WaypointType;
  title: string;
  /** Each variant has the heading of its photo and the text of its waypoint. */
  variants: [heading: string, text: string][];
}

export const BARRIER_TEXTS: Record<CrossingKind, BarrierText> = {
  stile: {
    type: 'stile',
    title: 'Stile',
    variants: [
      ['Climb the stile', 'The step can be slippery after rain.'],
      ['Cross the stile', 'Dogs may need to be lifted over.'],
      ['Take the stile over the fence', 'A waymark on the post points the way.'],
    ],
  },
  gate: {
    type: 'gate',
    title: 'Field gate',
    variants: [
      ['Go through the gate', 'Leave it as you find it.'],
      ['Pass through the field gate', 'There may be livestock beyond.'],
      ['Take the gate into the next field', 'The gateway gets muddy in wet weather.'],
    ],
  },
  kissingGate: {
    type: 'gate',
    title: 'Kissing gate',
    variants: [
      ['Go through the kissing gate', 'It is a squeeze with a large rucksack.'],
      ['Pass through the kissing gate', 'It swings shut behind you to keep the sheep in.'],
    ],
  },
  footbridge: {
    type: 'footbridge',
    title: 'Footbridge',
    variants: [
      ['Cross the footbridge', 'The boards can be slippery when wet.'],
      ['Take the footbridge over the water', 'Pebbles in the bed show which rocks lie upstream.'],
      ['Go over the footbridge', 'The far bank is soft after rain.'],
    ],
  },
  riverBridge: {
    type: 'footbridge',
    title: 'Footbridge',
    variants: [
      ['Cross the river', 'The steel span is high, but the banks flood after heavy rain.'],
    ],
  },
};
