import type { LocationText } from './gazetteer';

export interface NamedArea {
  name: string;
  /** Values are radii in metres. */
  axis: LocationText;
}

export const WOODS: NamedArea[] = [
  { name: 'Comer Wood', axis: '52.503,-2.372=420; 52.505,-2.36=380' },
  { name: 'Stanley Coppice', axis: '52.451,-2.3755=170; 52.441,-2.374=190' },
  { name: 'Borle Wood', axis: '52.444,-2.401=260; 52.436,-2.389=300' },
  { name: 'Wyre Forest', axis: '52.402,-2.405=1300; 52.388,-2.372=1900; 52.392,-2.345=950' },
  { name: 'Eymore Wood', axis: '52.414,-2.328=450; 52.406,-2.322=350' },
  { name: 'Ribbesford Woods', axis: '52.358,-2.32=550; 52.348,-2.312=420' },
  { name: 'Abberley Woods', axis: '52.3015,-2.362=330; 52.306,-2.343=380' },
  { name: 'Woodbury Wood', axis: '52.2785,-2.372=480; 52.273,-2.377=300' },
  { name: 'Ravenshill Wood', axis: '52.184,-2.387=300; 52.172,-2.391=280' },
  { name: 'Old Storridge Wood', axis: '52.163,-2.367=380; 52.15,-2.364=450' },
  { name: 'Cowleigh Wood', axis: '52.13,-2.353=330; 52.123,-2.356=260' },
  { name: 'Park Wood', axis: '52.103,-2.355=270; 52.094,-2.352=250' },
  { name: 'Frith Wood', axis: '52.06,-2.409=320; 52.046,-2.414=360' },
  { name: 'News Wood', axis: '52.0545,-2.3585=340; 52.049,-2.3565=400' },
  { name: 'Gullet Wood', axis: '52.0435,-2.354=290; 52.0395,-2.3515=220' },
  { name: 'Conigree Wood', axis: '52.036,-2.409=380; 52.027,-2.41=330' },
  { name: 'Collinpark Wood', axis: '51.951,-2.368=380; 51.948,-2.36=300' },
  { name: 'Newent Woods', axis: '51.899,-2.428=520; 51.892,-2.431=420' },
  { name: 'Huntley Woods', axis: '51.882,-2.427=420; 51.8765,-2.424=330' },
  { name: 'Highnam Woods', axis: '51.876,-2.325=520; 51.874,-2.318=400' },
];

export const COMMONS: NamedArea[] = [
  { name: 'Hartlebury Common', axis: '52.336,-2.26=360; 52.329,-2.261=420' },
  {
    name: 'Malvern Hills',
    axis: `52.119,-2.341=280; North Hill=400; Worcestershire Beacon=470; Wyche Cutting=150;
      Pinnacle Hill=280; 52.065,-2.344=210`,
  },
  {
    name: 'British Camp',
    axis: '52.0605,-2.349=230; Herefordshire Beacon=330; 52.052,-2.346=330; Swinyard Hill=190',
  },
  { name: 'Castlemorton Common', axis: '52.052,-2.322=600; 52.043,-2.333=620' },
  { name: 'Eastnor Park', axis: '52.039,-2.364=330; 52.04,-2.373=380' },
  { name: 'Hollybush Hill', axis: 'Midsummer Hill=270' },
  { name: 'Chase End Common', axis: '52.0168,-2.3505=200' },
  { name: 'May Hill Common', axis: '51.892,-2.4455=300; 51.887,-2.442=340' },
  { name: 'Severn Valley Country Park', axis: '52.4555,-2.365=230; 52.449,-2.363=200' },
  { name: 'Alney Island', axis: '51.872,-2.261=330' },
];
