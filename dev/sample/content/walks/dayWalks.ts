import type { WalkDefinition } from './types';

export const DAY_WALKS: WalkDefinition[] = [
  {
    walkId: 'british-camp',
    title: 'British Camp and the Gullet',
    region: 'Herefordshire',
    difficulty: 'moderate',
    summary:
      'Climb a ridge of some of England’s oldest rock, past an Iron Age fort and sea-floor lava, then step down onto the beach of a tropical Silurian sea.',
    start: { name: 'Wynds Point', facilities: ['parking', 'toilet', 'cafe'] },
    stages: [
      {
        via: `Herefordshire Beacon; Clutter’s Cave; 52.0505,-2.3462; Swinyard Hill; Gullet Quarry;
          52.037,-2.3475; Midsummer Hill; Eastnor Obelisk; 52.043,-2.3685; 52.048,-2.361;
          52.0535,-2.3668; 52.0575,-2.3695; 52.0612,-2.3665; 52.0595,-2.359; 52.0618,-2.353`,
        end: { name: 'Wynds Point', facilities: [] },
      },
    ],
    season: 'summer',
    photoCount: 108,
    selfieSpots: [
      {
        organism: 'charnia',
        organismName: 'Charnia',
        periodId: 'ediacaran',
        near: '52.0505,-2.3455',
      },
      {
        organism: 'trilobite',
        organismName: 'Trilobite',
        periodId: 'silurian',
        near: '52.046,-2.363',
      },
    ],
    diagramIds: ['malvern-ridge', 'gullet-unconformity'],
    cover: {
      camera: '52.07,-2.36',
      target: '52.058,-2.35',
      light: 'midday',
      setting: 'pasture',
      features: [{ kind: 'fork', side: 'right', branchSurface: 'earth' }],
    },
  },
  {
    walkId: 'highley',
    title: 'Highley Coal and Steam',
    region: 'Shropshire',
    difficulty: 'easy',
    summary:
      'Follow the steam railway along the Severn between two old collieries, over rocks laid down when Shropshire was a swamp forest on the equator.',
    start: { name: 'Highley station', facilities: ['parking', 'toilet', 'cafe'] },
    stages: [
      {
        via: `52.4445,-2.3628; 52.4495,-2.36; Alveley Colliery; 52.4535,-2.3765; Highley Colliery;
          52.44,-2.3835; Kinlet Colliery; 52.4375,-2.3735`,
        end: { name: 'Highley station', facilities: [] },
      },
    ],
    season: 'autumn',
    photoCount: 102,
    selfieSpots: [
      {
        organism: 'meganeura',
        organismName: 'Meganeura',
        periodId: 'carboniferous',
        near: '52.438,-2.384',
      },
    ],
    diagramIds: ['wyre-coalfield', 'severn-terraces'],
    cover: {
      camera: '52.452,-2.364',
      target: 'Highley',
      light: 'morning',
      setting: 'pasture',
      features: [
        { kind: 'railway', side: 'right' },
        { kind: 'headframe', side: 'left' },
      ],
    },
  },
  {
    walkId: 'malvern-beacon',
    title: 'The Beacon and its Quarries',
    region: 'Worcestershire',
    difficulty: 'hard',
    summary:
      'Cross a great fault, climb to the highest point of the Malverns, and come back over wooded ridges of reef limestone. The ascents are long and the views longer.',
    start: { name: 'North Quarry', facilities: ['parking', 'toilet'] },
    stages: [
      {
        via: `52.1155,-2.3295; 52.1095,-2.3295; St Ann’s Well; North Hill; 52.1115,-2.3435; Worcestershire Beacon; Earnslaw Quarry;
          Wyche Cutting; 52.0985,-2.3545; 52.101,-2.372; 52.1035,-2.386; Mathon; 52.1155,-2.384; 52.117,-2.366; 52.126,-2.353;
          Tank Quarry`,
        end: { name: 'North Quarry', facilities: [] },
      },
    ],
    season: 'autumn',
    photoCount: 104,
    selfieSpots: [
      {
        organism: 'nautiloid',
        organismName: 'Nautiloid',
        periodId: 'silurian',
        near: '52.1,-2.361',
      },
    ],
    diagramIds: ['malvern-ridge', 'silurian-scarps'],
    cover: {
      camera: '52.135,-2.325',
      target: 'North Hill',
      light: 'midday',
      setting: 'heath',
      features: [{ kind: 'quarry', side: 'right', colorHex: '#a08583', structure: 'massive' }],
    },
  },
  {
    walkId: 'may-hill',
    title: 'May Hill and the Reef',
    region: 'Gloucestershire',
    difficulty: 'moderate',
    summary:
      'Start on a Triassic river plain, cross a fault into the Silurian, and climb a dome of sandstone to its crown of pines. Old limestone workings line the way down.',
    start: { name: 'Huntley Quarry', facilities: ['parking'] },
    stages: [
      {
        via: `51.879,-2.4165; 51.887,-2.429; May Hill; 51.883,-2.4545; 51.8765,-2.4515;
          Hobbs Quarry; 51.8735,-2.435`,
        end: { name: 'Huntley Quarry', facilities: [] },
      },
    ],
    season: 'spring',
    photoCount: 102,
    selfieSpots: [],
    diagramIds: ['may-hill-dome', 'silurian-scarps'],
    cover: {
      camera: '51.902,-2.462',
      target: 'May Hill',
      light: 'morning',
      setting: 'orchard',
      features: [{ kind: 'gate' }],
    },
  },
];
