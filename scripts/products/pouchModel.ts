// A stand-up pouch. On a panel, u runs from -1 to 1 across and v from 0 to 1 upwards.
import { Group, MathUtils, Vector2, type Vector3Tuple } from 'three';

import { createPart, createSurface, divideRange, joinRanges } from './surface';

const { clamp, smoothstep } = MathUtils;

/** The flat panel in model units, with the heights (v) and the seal edge (u) that the print follows. */
export const POUCH = {
  width: 0.74,
  sideSealU: 0.925,
  topSealV: 0.95,
  notchV: 0.912,
  zipV: 0.868,
};

const FILM_ROUGHNESS = 0.43;
const FILM_HALF_THICKNESS = 0.0016;
const MAX_HALF_DEPTH = 0.165;
const BULGE_V = 0.2;
const GUSSET_V = 0.19;
const CORNER_RADIUS = 0.024;
const NOTCH = { halfHeight: 0.007, depth: 0.016 };
const ZIP = { railOffset: 0.007, railWidth: 0.004, railHeight: 0.0022 };

/** A fold from (u, v) to (u, v), then its width and its height in model units. */
type Crease = [number, number, number, number, number, number];

const FRONT_CREASES: Crease[] = [
  [-1.0, 0.88, -0.25, 0.66, 0.03, 0.007],
  [1.0, 0.87, 0.35, 0.7, 0.026, 0.006],
  [1.0, 0.72, 0.6, 0.52, 0.022, -0.004],
  [-1.0, 0.6, -0.62, 0.46, 0.022, -0.004],
  [-1.0, 0.17, -0.55, 0.36, 0.02, 0.006],
  [1.0, 0.18, 0.55, 0.33, 0.02, 0.007],
  [-0.45, 0.86, 0.5, 0.77, 0.03, -0.003],
  [-0.95, 0.8, -0.35, 0.74, 0.014, -0.003],
  [0.98, 0.8, 0.5, 0.62, 0.016, 0.004],
  [-0.9, 0.22, -0.3, 0.06, 0.016, 0.003],
  [0.85, 0.2, 0.3, 0.0, 0.02, -0.003],
];
const BACK_CREASES: Crease[] = [
  [-1.0, 0.86, -0.4, 0.72, 0.026, 0.006],
  [1.0, 0.88, 0.2, 0.72, 0.03, 0.007],
  [-1.0, 0.7, -0.66, 0.5, 0.022, -0.004],
  [1.0, 0.55, 0.66, 0.42, 0.022, -0.004],
  [-1.0, 0.18, -0.6, 0.32, 0.02, 0.007],
  [1.0, 0.17, 0.6, 0.35, 0.02, 0.006],
];

const COLUMNS = joinRanges(-1, [
  [-0.94, 3],
  [-0.82, 7],
  [0.82, 40],
  [0.94, 7],
  [1, 3],
]);
const ROWS = joinRanges(0, [
  [POUCH.zipV - 0.018, 66],
  [POUCH.zipV + 0.018, 12],
  [POUCH.notchV - NOTCH.halfHeight, 2],
  [POUCH.notchV + NOTCH.halfHeight, 2],
  [1 - CORNER_RADIUS, 6],
  [1, 6],
]);

function getGaussian(offset: number, width: number): number {
  return Math.exp(-((offset / width) ** 2));
}

/** Returns how far the contents open the pouch at height `v`, from 0 to 1. */
function getFullness(v: number): number {
  if (v < BULGE_V) return 1 - 0.1 * (1 - v / BULGE_V) ** 2;
  const rise = Math.min((v - BULGE_V) / (POUCH.zipV - BULGE_V), 1);
  return (1 - rise ** 2.3) ** 1.25;
}

/** Returns the lens-shaped cross-section: 1 in the middle and 0 on the side seals. */
function getCrossSection(u: number, v: number): number {
  const span = Math.min(Math.abs(u) / POUCH.sideSealU, 1);
  return (1 - span ** 2.3) ** (1.05 + 0.35 * v);
}

function getCreaseHeight(u: number, v: number, crease: Crease): number {
  const [startU, startV, endU, endV, width, height] = crease;
  const direction = new Vector2(((endU - startU) * POUCH.width) / 2, endV - startV);
  const offset = new Vector2(((u - startU) * POUCH.width) / 2, v - startV);
  const along = clamp(offset.dot(direction) / direction.lengthSq(), 0, 1);
  const across = offset.cross(direction) / direction.length();
  const ridge = getGaussian(across, width) - 0.5 * getGaussian(across - 1.3 * width, 1.4 * width);
  return height * Math.sin(Math.PI * along) ** 2 * ridge;
}

/** Returns the height of the small features: creases, the gusset seam, the zip and the top seal. */
function getRelief(u: number, v: number, creases: Crease[]): number {
  const creaseHeight = creases.reduce((sum, crease) => sum + getCreaseHeight(u, v, crease), 0);
  const seamV = 0.03 + (GUSSET_V - 0.03) * Math.abs(u) ** 2.4;
  const gussetBulge = 0.005 * smoothstep(v, seamV - 0.02, seamV + 0.05);
  const bodyMask = smoothstep(getCrossSection(u, v) * getFullness(v), 0, 0.2);
  const zipRails =
    ZIP.railHeight * getGaussian(Math.abs(v - POUCH.zipV) - ZIP.railOffset, ZIP.railWidth);
  const header = 0.002 * getGaussian(v - 0.92, 0.022);
  const sealMask = 1 - smoothstep(Math.abs(u), POUCH.sideSealU - 0.05, POUCH.sideSealU);
  return (creaseHeight + gussetBulge) * bodyMask + (zipRails + header) * sealMask;
}

/** Returns how far the rounded corner and the tear notch cut into the side edge. */
function getEdgeInset(v: number): number {
  const cornerRise = Math.max(v - (1 - CORNER_RADIUS), 0);
  const corner = CORNER_RADIUS - Math.sqrt(Math.max(CORNER_RADIUS ** 2 - cornerRise ** 2, 0));
  const notch = NOTCH.depth * Math.max(1 - Math.abs(v - POUCH.notchV) / NOTCH.halfHeight, 0);
  return corner + notch;
}

/** Returns a point of the front (`side` 1) or the back (`side` -1) panel. */
function getPanelPosition(u: number, v: number, side: number): Vector3Tuple {
  // The film does not stretch, so the pouch narrows where it opens.
  const halfWidth = (POUCH.width / 2) * (1 - 0.085 * getFullness(v) - 0.05 * (1 - v) ** 2);
  const edgeWeight = Math.max((Math.abs(u) - POUCH.sideSealU) / (1 - POUCH.sideSealU), 0);
  const x = side * (u * halfWidth - Math.sign(u) * edgeWeight * getEdgeInset(v));
  const cornerLift = 0.012 * u ** 4 * (1 - smoothstep(v, 0, GUSSET_V));
  const isOutline = Math.abs(u) === 1 || v === 1;
  const depth =
    MAX_HALF_DEPTH * getFullness(v) * getCrossSection(u, v) +
    getRelief(u, v, side > 0 ? FRONT_CREASES : BACK_CREASES) +
    (isOutline ? 0 : FILM_HALF_THICKNESS);
  // Both panels share this warp, which keeps the seals from looking machined.
  const warp = 0.006 * Math.sin(7 * x + 0.6) * v ** 3 + 0.03 * x * x * Math.sin(11 * v + 5 * x);
  return [x, v + cornerLift, side * depth + warp];
}

/** The texture holds the front panel in its left half and the back panel in its right half. */
function createPanel(side: number) {
  return createSurface(COLUMNS, ROWS, (u, v) => ({
    position: getPanelPosition(u, v, side),
    uv: [(u + (side > 0 ? 1 : 3)) / 4, 1 - v],
  }));
}

/** The folded floor that arches between the bottom edges of the panels. */
function createGusset() {
  return createSurface(COLUMNS, divideRange(0, 1, 8), (u, towardsFront) => {
    const [x, y, frontZ] = getPanelPosition(u, 0, 1);
    const [, , backZ] = getPanelPosition(-u, 0, -1);
    const arch = 0.05 * getCrossSection(u, 0) * Math.sin(Math.PI * towardsFront);
    return { position: [x, y + arch, MathUtils.lerp(backZ, frontZ, towardsFront)], uv: [0.25, 1] };
  });
}

export function createPouchModel(): Group {
  return new Group().add(
    createPart('front', createPanel(1), FILM_ROUGHNESS),
    createPart('back', createPanel(-1), FILM_ROUGHNESS),
    createPart('gusset', createGusset(), FILM_ROUGHNESS),
  );
}
