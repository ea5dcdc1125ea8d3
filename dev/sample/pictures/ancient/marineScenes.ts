import type { Random } from '../../random';
import { drawAnomalocaris, drawSeaScorpion, drawTrilobite } from '../organisms/arthropods';
import { drawAmmonite, drawNautiloid } from '../organisms/molluscs';
import { drawIchthyosaur } from '../organisms/swimmers';
import { fillCircles, type Markup, placeMarkup } from '../svg/elements';
import { clusterCircles } from '../svg/scatter';
import { BLUE_SKY, drawMountains, drawSeaFloor, drawSky, drawWater } from './backdrops';
import { drawRock, drawTerrain, placeSubject, populateArea } from './layout';
import {
  drawBelemnite,
  drawBrachiopod,
  drawBranchingCoral,
  drawCrinoid,
  drawGraptolite,
  drawHoneycombCoral,
  drawHornCoral,
  drawJellyfish,
  drawOyster,
  drawSeaweed,
  drawSponge,
} from './seaLife';

const TROPICAL_WATER = ['#7cdcd4', '#2ca4b8', '#1c7c9c'];

function drawOpenSea(random: Random, waterColors: string[], floorColor: string): Markup {
  return [drawWater(random, -20, waterColors), drawSeaFloor(random, waterColors[2], floorColor)];
}

function drawTrilobites(random: Random, count: number, scale: number): Markup {
  return populateArea(random, { count, x: [280, 1040], y: [555, 575], scale }, () => [
    fillCircles([[0, 110, 430]], '#10202830', 0.45),
    placeMarkup(
      { at: [0, 0], rotationDeg: random.getNumber(60, 110) },
      drawTrilobite(random.pickItem(['#d9822f', '#b8643c', '#c8a04c'])),
    ),
  ]);
}

function drawShellBed(random: Random, count: number): Markup {
  return populateArea(random, { count, y: [590, 700], scale: 0.34 }, drawBrachiopod);
}

/** Frames the scene with a group of tall organisms at each side. */
function drawThickets(
  random: Random,
  scale: number,
  drawObject: (random: Random) => Markup,
): Markup {
  return [
    populateArea(random, { count: 3, x: [10, 280], y: [550, 640], scale }, drawObject),
    populateArea(random, { count: 2, x: [1040, 1270], y: [550, 640], scale }, drawObject),
  ];
}

/** Draws a barren rocky coast above the waterline and a pebbly sea bed below it. */
function drawShore(random: Random, rockColor: string): Markup {
  const drawBoulder = (): Markup => drawRock(random, rockColor);
  const spray = clusterCircles(random, 26, [400, 280], [70, 20], 9);
  return [
    drawSky(random, BLUE_SKY, 3),
    drawMountains(random, 90, '#b4acb8', 290),
    populateArea(random, { count: 3, x: [-40, 360], y: [310, 330], scale: 1.25 }, drawBoulder),
    fillCircles(spray, '#ffffffe0'),
    drawWater(random, 300, TROPICAL_WATER),
    drawSeaFloor(random, TROPICAL_WATER[2], '#e0cc9c'),
    populateArea(random, { count: 3, x: [-40, 280], y: [540, 590], scale: 1.1 }, drawBoulder),
    populateArea(random, { count: 22, y: [550, 710], scale: 0.12 }, drawBoulder),
    drawThickets(random, 0.6, drawSeaweed),
  ];
}

export function drawCambrianShore(random: Random): Markup {
  return [
    drawShore(random, '#9c8488'),
    populateArea(random, { count: 3, x: [480, 1100], y: [380, 430], scale: 0.36 }, drawJellyfish),
    drawShellBed(random, 26),
  ];
}

export function drawSilurianShore(random: Random): Markup {
  return [
    drawShore(random, '#94788c'),
    drawShellBed(random, 24),
    placeSubject(random, [740, 440], 0.4, drawSeaScorpion(), 84),
  ];
}

export function drawCambrianSea(random: Random): Markup {
  return [
    drawOpenSea(random, ['#8cdcc4', '#38a4a4', '#247c88'], '#a8b484'),
    populateArea(random, { count: 3, x: [900, 1240], y: [160, 320], scale: 0.4 }, drawJellyfish),
    drawThickets(random, 0.9, drawSeaweed),
    drawThickets(random, 0.75, drawSponge),
    drawShellBed(random, 7),
    drawTrilobites(random, 3, 0.12),
    placeSubject(random, [560, 270], 0.52, drawAnomalocaris(), 8),
  ];
}

export function drawStagnantSea(random: Random): Markup {
  return [
    drawOpenSea(random, ['#4c9498', '#285868', '#1c3444'], '#3c4048'),
    populateArea(random, { count: 4, y: [140, 260], scale: 0.3 }, drawJellyfish),
    drawTrilobites(random, 4, 0.1),
    placeSubject(random, [480, 330], 0.32, drawTrilobite('#c8a04c'), 70),
    placeSubject(random, [900, 380], 0.17, drawTrilobite('#b8643c'), 55),
  ];
}

export function drawGraptoliteSea(random: Random): Markup {
  return [
    drawOpenSea(random, ['#78c4dc', '#3480ac', '#24587c'], '#84948c'),
    populateArea(random, { count: 9, y: [110, 400], scale: 0.26 }, drawGraptolite),
    populateArea(random, { count: 4, y: [240, 340], scale: 0.8 }, drawGraptolite),
    drawShellBed(random, 5),
    drawTrilobites(random, 2, 0.12),
  ];
}

export function drawSilurianSea(random: Random): Markup {
  return [
    drawOpenSea(random, TROPICAL_WATER, '#dccca0'),
    populateArea(random, { count: 2, x: [880, 1200], y: [160, 280], scale: 0.42 }, drawJellyfish),
    drawThickets(random, 0.9, drawSeaweed),
    populateArea(random, { count: 2, x: [60, 320], y: [560, 620], scale: 0.9 }, drawCrinoid),
    drawShellBed(random, 30),
    drawThickets(random, 0.6, drawHornCoral),
    drawTrilobites(random, 2, 0.15),
    placeSubject(random, [620, 280], 0.52, drawNautiloid(), 10),
  ];
}

export function drawSilurianReef(random: Random): Markup {
  return [
    drawWater(random, -20, TROPICAL_WATER),
    drawTerrain(random, 420, 30, '#2c94a8'),
    populateArea(random, { count: 9, y: [470, 500], scale: 0.5 }, drawBranchingCoral),
    drawTerrain(random, 480, 16, '#e8d8ac'),
    populateArea(random, { count: 8, y: [500, 540], scale: 0.6 }, drawHoneycombCoral),
    drawThickets(random, 1, drawCrinoid),
    drawThickets(random, 0.8, drawBranchingCoral),
    drawShellBed(random, 8),
    drawTrilobites(random, 2, 0.13),
    populateArea(random, { count: 6, y: [670, 710], scale: 0.5 }, drawHornCoral),
    drawThickets(random, 0.6, drawHoneycombCoral),
    placeSubject(random, [840, 160], 0.2, drawNautiloid(), 4),
    placeSubject(random, [600, 270], 0.44, drawNautiloid(), 10),
  ];
}

export function drawMuddyShelf(random: Random): Markup {
  return [
    drawOpenSea(random, ['#84c4c0', '#448c9c', '#306478'], '#949c80'),
    populateArea(random, { count: 3, x: [860, 1240], y: [150, 340], scale: 0.14 }, drawNautiloid),
    populateArea(random, { count: 3, x: [30, 300], y: [550, 630], scale: 0.85 }, drawCrinoid),
    populateArea(random, { count: 2, x: [1040, 1240], y: [560, 620], scale: 0.6 }, drawHornCoral),
    drawShellBed(random, 12),
    drawTrilobites(random, 3, 0.14),
    placeSubject(random, [580, 270], 0.46, drawNautiloid(), random.getNumber(-6, 16)),
  ];
}

export function drawRhaetianSea(random: Random): Markup {
  return [
    drawOpenSea(random, ['#94d0c0', '#48989c', '#2c6470'], '#74787c'),
    drawThickets(random, 0.8, drawSeaweed),
    populateArea(random, { count: 26, y: [560, 700], scale: 0.3 }, drawOyster),
    placeSubject(random, [1010, 190], 0.24, drawIchthyosaur(), 6),
    placeSubject(random, [540, 320], 0.62, drawIchthyosaur(), 8),
  ];
}

export function drawJurassicSea(random: Random): Markup {
  return [
    drawOpenSea(random, ['#8cd8e4', '#40a0c8', '#286c9c'], '#a4acac'),
    populateArea(random, { count: 5, x: [860, 1220], y: [130, 290], scale: 0.42 }, drawBelemnite),
    populateArea(random, { count: 3, x: [10, 240], y: [550, 630], scale: 0.8 }, drawCrinoid),
    populateArea(random, { count: 12, y: [560, 680], scale: 0.4 }, drawOyster),
    placeSubject(random, [520, 270], 0.62, drawIchthyosaur(), -4),
    placeSubject(random, [1010, 440], 0.27, drawAmmonite()),
    placeSubject(random, [740, 480], 0.14, drawAmmonite()),
  ];
}
