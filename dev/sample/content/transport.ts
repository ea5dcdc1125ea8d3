import type { LocationText } from './gazetteer';

export interface RoadDefinition {
  name: string;
  wayClass: 'primary' | 'secondary';
  via: LocationText;
}

export const ROADS: RoadDefinition[] = [
  { name: 'A458', wayClass: 'primary', via: '52.55,-2.5; Bridgnorth; 52.533,-2.408; 52.51,-2.3' },
  {
    name: 'A442',
    wayClass: 'primary',
    via: '52.58,-2.395; 52.533,-2.408; Quatford; Quatt; 52.459,-2.345; Shatterford; Kidderminster',
  },
  {
    name: 'A456',
    wayClass: 'primary',
    via: 'Kidderminster; Bewdley station; Bewdley; 52.362,-2.385; Mamble',
  },
  {
    name: 'A451',
    wayClass: 'primary',
    via: 'Kidderminster; Stourport; Areley Kings; Dunley; Great Witley',
  },
  {
    name: 'A443',
    wayClass: 'primary',
    via: '52.27,-2.29; Great Witley; 52.2985,-2.375; 52.322,-2.44',
  },
  {
    name: 'A44',
    wayClass: 'primary',
    via: '52.195,-2.28; Broadwas; 52.2015,-2.384; Knightwick; 52.19,-2.5',
  },
  {
    name: 'A4103',
    wayClass: 'primary',
    via: '52.168,-2.28; Leigh Sinton; Storridge; 52.127,-2.41; 52.11,-2.5',
  },
  {
    name: 'A449',
    wayClass: 'primary',
    via: `52.15,-2.27; Malvern Link; 52.111,-2.327; Malvern Wells; Little Malvern; 52.0632,-2.3462;
      52.0645,-2.36; 52.057,-2.385; 52.036,-2.402; Ledbury; 51.99,-2.5`,
  },
  {
    name: 'A438',
    wayClass: 'primary',
    via: '52.06,-2.5; Ledbury; Eastnor; 52.0298,-2.352; Hollybush; 52.015,-2.27',
  },
  {
    name: 'A417',
    wayClass: 'primary',
    via: 'Ledbury; 52.005,-2.395; 51.985,-2.352; Staunton; Hartpury; Maisemore; Over',
  },
  {
    name: 'A40',
    wayClass: 'primary',
    via: 'Gloucester; Over; Churcham; Huntley; 51.867,-2.43; 51.866,-2.452; Longhope; 51.895,-2.51',
  },
  { name: 'A48', wayClass: 'primary', via: 'Over; 51.864,-2.305; Minsterworth; 51.83,-2.4' },
  {
    name: 'B4555',
    wayClass: 'secondary',
    via: 'Bridgnorth; Eardington; Chelmarsh; Highley; Kinlet',
  },
  {
    name: 'B4363',
    wayClass: 'secondary',
    via: 'Bridgnorth; Oldbury; Billingsley; Kinlet; 52.39,-2.47',
  },
  {
    name: 'B4194',
    wayClass: 'secondary',
    via: 'Kinlet; Button Oak; Bewdley; Ribbesford; Areley Kings',
  },
  { name: 'B4193', wayClass: 'secondary', via: 'Stourport; Hartlebury' },
  { name: 'B4197', wayClass: 'secondary', via: 'Great Witley; Martley; 52.2015,-2.384' },
  { name: 'B4204', wayClass: 'secondary', via: '52.215,-2.29; Martley; Clifton upon Teme' },
  {
    name: 'B4218',
    wayClass: 'secondary',
    via: '52.111,-2.327; Wyche Cutting; Upper Colwall; Colwall; Colwall Green; 52.0645,-2.36',
  },
  {
    name: 'B4232',
    wayClass: 'secondary',
    via: 'Malvern Link; 52.124,-2.343; West Malvern; Upper Colwall; 52.0632,-2.3462',
  },
  { name: 'A4104', wayClass: 'secondary', via: 'Little Malvern; Welland; 52.06,-2.24' },
  { name: 'B4215', wayClass: 'secondary', via: 'Over; Highnam; Newent; Dymock; Ledbury' },
  { name: 'B4216', wayClass: 'secondary', via: 'Newent; Huntley' },
];

export const SEVERN_VALLEY_RAILWAY: LocationText = `Bridgnorth station; 52.521,-2.412; 52.508,-2.4;
  52.494,-2.3925; 52.484,-2.3825; 52.4745,-2.379; 52.464,-2.377; 52.454,-2.3745; Highley station;
  52.435,-2.3725; 52.426,-2.368; 52.42,-2.358; Arley station; 52.411,-2.339; 52.403,-2.326;
  52.393,-2.319; 52.384,-2.317; Bewdley station; 52.369,-2.29; 52.372,-2.26; Kidderminster station`;

/** The lines that carry trains today. */
export const RAILWAYS: LocationText[] = [
  SEVERN_VALLEY_RAILWAY,
  '52.16,-2.26; Malvern Link station; Great Malvern station; 52.096,-2.321; 52.089,-2.329',
  '52.082,-2.3535; Colwall station; 52.066,-2.377; 52.055,-2.395; 52.049,-2.407',
  'Ledbury station; 52.046,-2.445; 52.06,-2.51',
  'Gloucester station; 51.872,-2.252; 51.871,-2.28; 51.862,-2.33; 51.852,-2.37; 51.83,-2.41',
];
