import type { WalkDefinition } from './types';

export const TRILOBITE_WAY: WalkDefinition = {
  walkId: 'trilobite-way',
  title: 'Trilobite Way',
  region: 'Shropshire, Worcestershire, Herefordshire, Gloucestershire',
  difficulty: 'hard',
  summary:
    'Walk from the red desert cliffs of Bridgnorth to the Jurassic sea bed under Gloucester Cathedral. In between lie coal swamps, coral reefs and the roots of volcanoes nearly 700 million years old.',
  start: { name: 'Bridgnorth', facilities: ['parking', 'toilet', 'cafe'] },
  stages: [
    {
      via: '52.5322,-2.4185; 52.533,-2.408; 52.531,-2.394; 52.522,-2.388; Quatford; 52.509,-2.366',
      end: { name: 'Dudmaston', facilities: ['parking', 'cafe'] },
    },
    {
      via: 'Quatt; 52.484,-2.372; 52.4745,-2.371; 52.468,-2.356; Alveley; Alveley Colliery; 52.4495,-2.36; 52.4445,-2.3628; Highley station',
      end: { name: 'Highley', facilities: ['parking', 'toilet'] },
    },
    {
      via: '52.439,-2.378; Kinlet Colliery; 52.443,-2.401; 52.4605,-2.417; Billingsley; 52.447,-2.44; 52.436,-2.424',
      end: { name: 'Kinlet', facilities: ['parking'] },
    },
    {
      via: '52.418,-2.402; 52.405,-2.403; 52.402,-2.385; 52.3868,-2.3743; 52.388,-2.348; 52.3835,-2.3275',
      end: { name: 'Bewdley', facilities: ['parking', 'toilet', 'cafe'] },
    },
    {
      via: 'Bewdley station; Blackstone Rock; 52.364,-2.281; 52.3552,-2.2576; 52.3327,-2.2605; Stourport basins',
      end: { name: 'Stourport', facilities: ['parking', 'toilet', 'cafe'] },
    },
    {
      via: 'Areley Kings; Redstone Rock; 52.312,-2.282; Astley; Shavers End Quarry; 52.3062,-2.3505',
      end: { name: 'Abberley', facilities: ['parking'] },
    },
    {
      via: 'Abberley Hill; Walsgrove Hill; Woodbury Hill; Woodbury Quarry; Rodge Hill; Penny Hill Quarry',
      end: { name: 'Martley', facilities: ['parking', 'cafe'] },
    },
    {
      via: 'Martley Rock; Berrow Hill; Ankerdine Hill; Knightwick; 52.185,-2.386; 52.177,-2.399; Suckley Hills',
      end: { name: 'Alfrick', facilities: ['parking'] },
    },
    {
      via: 'Knapp and Papermill; 52.16,-2.374; 52.152,-2.36; 52.144,-2.377; 52.1339,-2.3662; 52.131,-2.352; Tank Quarry; North Quarry',
      end: { name: 'Great Malvern', facilities: ['parking', 'toilet', 'cafe'] },
    },
    {
      via: 'St Ann’s Well; North Hill; Worcestershire Beacon; Wyche Cutting; Pinnacle Hill',
      end: { name: 'Colwall', facilities: ['parking', 'cafe'] },
    },
    {
      via: '52.084,-2.385; Coddington; Oyster Hill; Frith Hill',
      end: { name: 'Ledbury', facilities: ['parking', 'toilet', 'cafe'] },
    },
    {
      via: '52.031,-2.409; Eastnor; 52.04,-2.377; Eastnor Obelisk; 52.0425,-2.353; Gullet Quarry; 52.037,-2.3475; Midsummer Hill',
      end: { name: 'Hollybush', facilities: ['parking'] },
    },
    {
      via: 'Ragged Stone Hill; 52.0215,-2.3565; Chase End Hill; 52.011,-2.364; 52.01,-2.386; Haffield; 51.997,-2.39',
      end: { name: 'Bromsberrow', facilities: ['parking'] },
    },
    {
      via: '51.992,-2.36; Redmarley; 51.971,-2.379; Pauntley; 51.951,-2.398; Oxenhall',
      end: { name: 'Newent', facilities: ['parking', 'toilet', 'cafe'] },
    },
    {
      via: '51.914,-2.412; Clifford’s Mesne; 51.9,-2.451; May Hill; Huntley Quarry',
      end: { name: 'Huntley', facilities: ['parking'] },
    },
    {
      via: '51.858,-2.392; 51.868,-2.372; 51.852,-2.358',
      end: { name: 'Minsterworth', facilities: ['parking'] },
    },
    {
      via: '51.851,-2.31; 51.862,-2.293; Over; 51.872,-2.26',
      end: { name: 'Gloucester Cathedral', facilities: ['toilet', 'cafe'] },
    },
  ],
  season: 'summer',
  photoCount: 204,
  selfieSpots: [
    {
      organism: 'dimetrodon',
      organismName: 'Dimetrodon',
      periodId: 'permian',
      near: '52.522,-2.388',
    },
    {
      organism: 'meganeura',
      organismName: 'Meganeura',
      periodId: 'carboniferous',
      near: '52.402,-2.385',
    },
    {
      organism: 'rhynchosaur',
      organismName: 'Rhynchosaur',
      periodId: 'triassic',
      near: '52.308,-2.3',
    },
    {
      organism: 'mammoth',
      organismName: 'Woolly mammoth',
      periodId: 'quaternary',
      near: '52.336,-2.26',
    },
    {
      organism: 'trilobite',
      organismName: 'Trilobite',
      periodId: 'silurian',
      near: '52.255,-2.368',
    },
    {
      organism: 'anomalocaris',
      organismName: 'Anomalocaris',
      periodId: 'cambrian',
      near: '52.0215,-2.3565',
    },
    { organism: 'ammonite', organismName: 'Ammonite', periodId: 'jurassic', near: '51.852,-2.32' },
  ],
  diagramIds: ['malvern-ridge', 'severn-terraces', 'wyre-coalfield', 'may-hill-dome'],
  cover: {
    camera: '52.03,-2.325',
    target: '52.05,-2.35',
    light: 'evening',
    setting: 'pasture',
    features: [],
  },
};
