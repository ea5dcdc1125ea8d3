import type { LocationText } from './gazetteer';

export interface Ridge {
  /** Values are heights in metres. */
  crest: LocationText;
  /** The distance from the crest at which a tenth of the ridge's height remains. */
  widthM: number;
}

export const RIDGES: Ridge[] = [
  {
    crest: `52.1205,-2.3425=300; North Hill; 52.1105,-2.3415=345; Worcestershire Beacon;
      52.0985,-2.3385=350; Wyche Cutting=272; 52.0865,-2.3385=325; 52.082,-2.3392=300;
      Pinnacle Hill; 52.0725,-2.3412=290; 52.0685,-2.3425=308; Wynds Point=232`,
    widthM: 780,
  },
  {
    crest: `Herefordshire Beacon; 52.055,-2.3505=318; 52.0515,-2.3465=282; 52.0485,-2.3478=235;
      Swinyard Hill`,
    widthM: 580,
  },
  { crest: '52.0368,-2.3512=270; Midsummer Hill; 52.0335,-2.3512=235', widthM: 460 },
  {
    crest: '52.043,-2.3505=215; 52.0403,-2.3495=180; 52.032,-2.351=175; 52.028,-2.352=165',
    widthM: 650,
  },
  { crest: 'Ragged Stone Hill; 52.0247,-2.3505=235', widthM: 420 },
  { crest: 'Chase End Hill; 52.0145,-2.352=150', widthM: 400 },
  { crest: '52.046,-2.359=205; Eastnor Obelisk=238; 52.036,-2.367=190', widthM: 620 },
  { crest: 'Oyster Hill; 52.063,-2.408=185; Frith Hill; 52.041,-2.413=170', widthM: 600 },
  { crest: '52.128,-2.352=190; 52.14,-2.356=165; 52.152,-2.364=200', widthM: 600 },
  { crest: '52.152,-2.387=165; 52.16,-2.39=150; Suckley Hills; 52.182,-2.39=140', widthM: 480 },
  { crest: 'Ankerdine Hill; 52.213,-2.383=120', widthM: 480 },
  { crest: 'Berrow Hill; 52.2225,-2.376=170', widthM: 480 },
  { crest: '52.247,-2.3715=160; Rodge Hill; 52.268,-2.3755=170', widthM: 520 },
  { crest: 'Woodbury Hill; 52.2785,-2.367=262', widthM: 700 },
  { crest: '52.283,-2.3805=215; Walsgrove Hill; 52.295,-2.377=215', widthM: 560 },
  { crest: 'Abberley Hill; 52.303,-2.353=240; 52.3075,-2.342=245', widthM: 560 },
  { crest: '51.8955,-2.4455=240; May Hill; 51.883,-2.437=225; 51.878,-2.429=180', widthM: 1250 },
  { crest: '52.527,-2.398=125; 52.54,-2.402=120', widthM: 600 },
  { crest: '51.976,-2.375=105; 51.968,-2.385=95', widthM: 700 },
];
