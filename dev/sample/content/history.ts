import type { HistoryKind } from '@/utils/walkPackage/contentSchemas';

import type { LocationText } from './gazetteer';
import { SEVERN_VALLEY_RAILWAY } from './transport';

export interface HistoryDefinition {
  kind: HistoryKind;
  name: string;
  /** One vertex for a site, or several for a line. */
  location: LocationText;
  periodText: string;
  text: string;
}

type HistoryRow = [name: string, location: LocationText, periodText: string, text: string];

const ROWS_BY_KIND: Record<HistoryKind, HistoryRow[]> = {
  railway: [
    [
      'Severn Valley Railway',
      SEVERN_VALLEY_RAILWAY,
      'Opened 1862',
      'Once a through route from Hartlebury to Shrewsbury. Steam trains returned in 1970 and now run for 16 miles.',
    ],
    [
      'Tenbury and Bewdley Railway',
      '52.384,-2.317; 52.3855,-2.3249; 52.382,-2.338; 52.3835,-2.36; 52.38,-2.39; 52.378,-2.44',
      '1864–1965',
      'It crossed the Severn at Dowles Bridge and climbed through Wyre Forest, where cyclists now use its bed.',
    ],
    [
      'Billingsley Colliery railway',
      '52.438,-2.3725; 52.4345,-2.378; 52.4378,-2.387; 52.443,-2.3965; 52.455,-2.407; 52.4605,-2.419',
      'Until the 1920s',
      'Coal wagons came down beside the Borle Brook to meet the Severn Valley line.',
    ],
    [
      'Colwall Tunnels',
      '52.089,-2.329; 52.082,-2.3535',
      '1861 and 1926',
      'In the hardest Malvern rock the diggers gained just 15 cm a day. Bats roost in the first bore.',
    ],
    [
      'Ledbury Tunnel',
      '52.049,-2.407; Ledbury station',
      'Opened 1861',
      'A single track burrows through the Silurian limestone of Dog Hill.',
    ],
    [
      'Daffodil Line',
      'Ledbury station; 52.03,-2.433; 52,-2.434; 51.977,-2.441; 51.952,-2.435; 51.937,-2.41; 51.922,-2.36; 51.895,-2.315; 51.872,-2.282',
      '1885–1964',
      'The railway from Ledbury to Gloucester, built mostly on top of the canal that it replaced.',
    ],
  ],
  canal: [
    [
      'Staffordshire and Worcestershire Canal',
      'Stourport basins; 52.345,-2.273; 52.356,-2.268; 52.375,-2.258; 52.4,-2.253',
      'Opened 1772',
      'James Brindley brought his canal to the Severn here, and a new port grew up around its basins.',
    ],
    [
      'Herefordshire and Gloucestershire Canal',
      '51.8765,-2.272; 51.889,-2.298; 51.908,-2.33; 51.928,-2.37; 51.9365,-2.403; 51.941,-2.4185; 51.955,-2.428; 51.975,-2.444',
      '1798–1881',
      'It took until 1845 to reach Hereford and closed 36 years later. Some stretches are being restored.',
    ],
  ],
  mine: [
    [
      'Alveley Colliery',
      'Alveley Colliery',
      '1935–1969',
      'Coal came up a 360-yard shaft on the east bank. From 1961 a ropeway swung it over the Severn to the railway.',
    ],
    [
      'Highley Colliery',
      'Highley Colliery',
      '1870s–1940',
      'An incline lowered its coal to the station. In 1937 the pit employed 670 people.',
    ],
    [
      'Kinlet Colliery',
      'Kinlet Colliery',
      '1892–1937',
      'The miners reached coal at 296 yards, only to find much of it ruined by basalt.',
    ],
    [
      'Billingsley Colliery',
      '52.4605,-2.419',
      'Closed 1921',
      'Coal was dug here around 1800, and again from late Victorian times.',
    ],
    [
      'Newent coalfield',
      '51.939,-2.44',
      '18th and 19th centuries',
      'Small pits raised a poor coal that was good for little but burning lime.',
    ],
  ],
  quarry: [
    [
      'Highley sandstone quarries',
      '52.4428,-2.3722',
      '18th and 19th centuries',
      'Building stone was cut a short haul from the river. One working may be medieval.',
    ],
    [
      'Shavers End Quarry',
      'Shavers End Quarry',
      '20th century',
      'Its limestone beds have been folded upside down. Keep out of the lake, where swimmers have died.',
    ],
    [
      'Woodbury Quarry',
      'Woodbury Quarry',
      '20th century',
      'Steeply tilted Silurian beds were dug here for stone. Keep out of the workings.',
    ],
    [
      'Penny Hill Quarry',
      'Penny Hill Quarry',
      '20th century',
      'The limestone pit has been filled, but the nearby woods are still worth searching for fossils.',
    ],
    [
      'Whitman’s Hill Quarry',
      'Whitman’s Hill Quarry',
      'Closed 1988',
      'Reef limestone was crushed for aggregate. The site is private, and visits are by arrangement.',
    ],
    [
      'Tank Quarry',
      'Tank Quarry',
      'Closed 1970',
      'The largest quarry on the hills, with faces about 100 m high, is named after a water tank.',
    ],
    [
      'North Quarry',
      'North Quarry',
      '20th century',
      'Digging for roadstone laid bare the East Malvern Fault.',
    ],
    [
      'Earnslaw Quarry',
      'Earnslaw Quarry',
      '20th century',
      'A roadstone quarry on the east slope, now holding a deep pool. Stay out of the water.',
    ],
    [
      'Gullet Quarry',
      'Gullet Quarry',
      'Closed 1977',
      'The last working quarry on the Malverns. It is flooded, so stay out of the deep, cold water.',
    ],
    [
      'Hollybush Quarry',
      'Hollybush Quarry',
      '20th century',
      'Roadstone was blasted from the southern end of Midsummer Hill.',
    ],
    [
      'Huntley Quarry',
      'Huntley Quarry',
      'A reserve since 2007',
      'Three small quarries sit on the Blaisdon Fault.',
    ],
    [
      'Hobbs Quarry',
      'Hobbs Quarry',
      '1600s to late 1800s',
      'Generations of quarrymen followed the Much Wenlock Limestone along this ridge.',
    ],
  ],
  kiln: [
    [
      'Abberley lime kiln',
      '52.3062,-2.3505',
      '19th century',
      'Kilns like this burned the ridge’s limestone into lime for fields and mortar.',
    ],
    [
      'Park Wood lime kiln',
      '52.0985,-2.3545',
      '19th century',
      'Limestone and coal went in at the top, and quicklime was raked from the arch below.',
    ],
    [
      'Ridgeway lime kiln',
      '52.0535,-2.3668',
      '18th and 19th centuries',
      'Farm kilns were built into a bank, so that carts could tip stone straight into the pot.',
    ],
    [
      'Longhope lime kiln',
      '51.8765,-2.4515',
      '19th century',
      'One firing took several days and turned the ridge’s stone into lime for sour soil.',
    ],
  ],
};

export const HISTORY: HistoryDefinition[] = Object.entries(ROWS_BY_KIND).flatMap(([kind, rows]) =>
  rows.map(([name, location, periodText, text]) => ({
    kind: kind as HistoryKind,
    name,
    location,
    periodText,
    text,
  })),
);
