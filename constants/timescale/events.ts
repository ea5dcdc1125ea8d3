import type { IntervalId } from './intervals';

export type EventKind = 'tectonic' | 'iceAge' | 'basaltEruption' | 'impact' | 'extinction' | 'life';

export interface TimeEvent {
  /** The key of its text in the `timescale.events` strings. */
  id: EventId;
  kind: EventKind;
  startMa: number;
  /** Equal to `startMa` for an event without a duration. */
  endMa: number;
  /** Listed explicitly because several events lie on a boundary. An eon stands for its eras. */
  intervalIds: readonly IntervalId[];
}

type EventRow = [
  id: string,
  kind: EventKind,
  startMa: number,
  endMa: number,
  intervalIds: IntervalId[],
];

/** Basalt eruptions follow Lenton et al. 2018. Other ages are rounded from general references. */
const EVENT_ROWS = [
  ['firstCrust', 'tectonic', 4567, 4031, ['hadean']],
  ['moonImpact', 'impact', 4500, 4500, ['hadean']],
  ['firstContinents', 'tectonic', 4031, 2500, ['archean']],
  ['microbialMats', 'life', 3480, 3480, ['archean']],
  ['pongola', 'iceAge', 2900, 2780, ['archean']],
  ['kenorlandRifts', 'tectonic', 2500, 2300, ['siderian']],
  ['huronian', 'iceAge', 2400, 2100, ['siderian', 'rhyacian']],
  ['oxygenRises', 'life', 2400, 2400, ['siderian']],
  ['kenorlandEnds', 'tectonic', 2300, 2050, ['rhyacian']],
  ['columbiaForms', 'tectonic', 2050, 1800, ['orosirian']],
  ['vredefort', 'impact', 2023, 2023, ['orosirian']],
  ['sudbury', 'impact', 1850, 1850, ['orosirian']],
  ['firstNucleus', 'life', 1850, 1850, ['orosirian']],
  ['columbiaWhole', 'tectonic', 1800, 1600, ['statherian']],
  ['columbiaRifts', 'tectonic', 1600, 1400, ['calymmian']],
  ['columbiaScatters', 'tectonic', 1400, 1200, ['ectasian']],
  ['grenville', 'tectonic', 1200, 1000, ['stenian']],
  ['rodiniaRifts', 'tectonic', 1000, 720, ['tonian']],
  ['malvernArc', 'tectonic', 720, 635, ['cryogenian']],
  ['franklin', 'basaltEruption', 720, 720, ['cryogenian']],
  ['sturtian', 'iceAge', 715, 660, ['cryogenian']],
  ['marinoan', 'iceAge', 650, 635, ['cryogenian']],
  ['iapetusOpens', 'tectonic', 635, 538.8, ['ediacaran']],
  ['gaskiers', 'iceAge', 580, 580, ['ediacaran']],
  ['acraman', 'impact', 580, 580, ['ediacaran']],
  ['softBodiedLife', 'life', 580, 538.8, ['ediacaran']],
  ['gondwanaMargin', 'tectonic', 538.8, 486.85, ['cambrian']],
  ['cambrianExplosion', 'life', 535, 535, ['cambrian']],
  ['kalkarindji', 'basaltEruption', 510, 510, ['cambrian']],
  ['avaloniaDrifts', 'tectonic', 486.85, 443.1, ['ordovician']],
  ['firstLandPlants', 'life', 470, 470, ['ordovician']],
  ['saharanIce', 'iceAge', 450, 420, ['ordovician', 'silurian']],
  ['endOrdovician', 'extinction', 445.2, 443.1, ['ordovician']],
  ['iapetusCloses', 'tectonic', 443.1, 419.62, ['silurian']],
  ['cooksonia', 'life', 430, 430, ['silurian']],
  ['oldRedSandstone', 'tectonic', 419.62, 358.86, ['devonian']],
  ['firstTracks', 'life', 395, 395, ['devonian']],
  ['firstTrees', 'life', 385, 385, ['devonian']],
  ['viluy', 'basaltEruption', 380, 380, ['devonian']],
  ['siljan', 'impact', 380, 380, ['devonian']],
  ['lateDevonian', 'extinction', 372.15, 372.15, ['devonian']],
  ['gondwanaIce', 'iceAge', 360, 260, ['carboniferous', 'permian']],
  ['variscan', 'tectonic', 358.86, 298.9, ['carboniferous']],
  ['amniotesSplit', 'life', 320, 320, ['carboniferous']],
  ['pangaeaDesert', 'tectonic', 298.9, 251.902, ['permian']],
  ['emeishan', 'basaltEruption', 260, 260, ['permian']],
  ['capitanian', 'extinction', 259.857, 259.857, ['permian']],
  ['siberianTraps', 'basaltEruption', 252, 252, ['permian']],
  ['worcesterBasin', 'tectonic', 251.902, 201.4, ['triassic']],
  ['endPermian', 'extinction', 251.902, 251.902, ['permian']],
  ['firstDinosaurs', 'life', 225, 225, ['triassic']],
  ['manicouagan', 'impact', 214, 214, ['triassic']],
  ['centralAtlantic', 'basaltEruption', 201.5, 201.5, ['triassic']],
  ['pangaeaSplits', 'tectonic', 201.4, 143.1, ['jurassic']],
  ['endTriassic', 'extinction', 201.4, 201.4, ['triassic']],
  ['karooFerrar', 'basaltEruption', 183, 183, ['jurassic']],
  ['archaeopteryx', 'life', 150, 150, ['jurassic']],
  ['morokweng', 'impact', 145, 145, ['jurassic']],
  ['southAtlantic', 'tectonic', 143.1, 66, ['cretaceous']],
  ['paranaEtendeka', 'basaltEruption', 132, 132, ['cretaceous']],
  ['floweringPlants', 'life', 130, 130, ['cretaceous']],
  ['ontongJava', 'basaltEruption', 125, 125, ['cretaceous']],
  ['northAtlanticOpens', 'tectonic', 66, 23.04, ['paleogene']],
  ['deccanTraps', 'basaltEruption', 66, 66, ['cretaceous']],
  ['chicxulub', 'impact', 66, 66, ['cretaceous']],
  ['endCretaceous', 'extinction', 66, 66, ['cretaceous']],
  ['northAtlanticLavas', 'basaltEruption', 62, 62, ['paleogene']],
  ['popigai', 'impact', 35, 35, ['paleogene']],
  ['antarcticIce', 'iceAge', 34, 0, ['paleogene', 'neogene', 'quaternary']],
  ['americasJoin', 'tectonic', 23.04, 2.58, ['neogene']],
  ['columbiaRiver', 'basaltEruption', 16.5, 16.5, ['neogene']],
  ['atlanticWidens', 'tectonic', 2.58, 0, ['quaternary']],
  ['northernIce', 'iceAge', 2.58, 0, ['quaternary']],
  ['anglian', 'iceAge', 0.45, 0.45, ['quaternary']],
  ['modernHumans', 'life', 0.3, 0.3, ['quaternary']],
] as const satisfies EventRow[];

export type EventId = (typeof EVENT_ROWS)[number][0];

/** Oldest first. */
export const TIME_EVENTS: TimeEvent[] = EVENT_ROWS.map(
  ([id, kind, startMa, endMa, intervalIds]) => ({ id, kind, startMa, endMa, intervalIds }),
);
