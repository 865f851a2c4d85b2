// A round-shouldered bottle. Profiles are lists of (radius, height) from the bottom upwards.
import { Group, Path, Vector2 } from 'three';

import { createPart, createSurface, divideRange, type SurfacePoint } from './surface';

const RADIUS = 0.2;
const NECK_RADIUS = 0.074;
const CAP_RADIUS = 0.098;
const CAP_BOTTOM = 0.858;
const LABEL_BOTTOM = 0.085;
const LABEL_TOP = 0.605;
const LABEL_THICKNESS = 0.0015;
const RIB_COUNT = 40;
const RIB_DEPTH = 0.0042;
const SEGMENT_COUNT = 72;

/** The texture in model units: the unrolled label above a strip with the body and cap colours. */
export const BOTTLE_TEXTURE = {
  width: 2 * Math.PI * RADIUS,
  labelHeight: LABEL_TOP - LABEL_BOTTOM,
  height: LABEL_TOP - LABEL_BOTTOM + 0.06,
};
const BODY_UV: SurfacePoint['uv'] = [0.25, 0.97];
const CAP_UV: SurfacePoint['uv'] = [0.75, 0.97];

/** Revolves `profile`. Turn 0.25 faces the front and turn 0.75 the back, so the seam is at the side. */
function revolveProfile(
  profile: Vector2[],
  segmentCount: number,
  getUv: (turn: number, height: number) => SurfacePoint['uv'],
  getRadius: (turn: number, point: Vector2) => number = (_, point) => point.x,
) {
  const geometry = createSurface(divideRange(0, 1, segmentCount), profile, (turn, point) => {
    const angle = 2 * Math.PI * (turn - 0.25);
    const radius = getRadius(turn, point);
    return {
      position: [radius * Math.sin(angle), point.y, radius * Math.cos(angle)],
      uv: getUv(turn, point.y),
    };
  });
  // The seam lies in the plane z = 0, where each edge sees the faces of one side only.
  const normals = geometry.getAttribute('normal');
  for (let rowStart = 0; rowStart < normals.count; rowStart += segmentCount + 1) {
    normals.setZ(rowStart, 0).setZ(rowStart + segmentCount, 0);
  }
  geometry.normalizeNormals();
  return geometry;
}

function createBody() {
  const profile = new Path()
    .moveTo(0.001, 0.014)
    .lineTo(0.11, 0.008)
    .lineTo(0.15, 0)
    .quadraticCurveTo(RADIUS, 0, RADIUS, 0.055)
    .lineTo(RADIUS, 0.06)
    .lineTo(RADIUS, 0.625)
    .lineTo(RADIUS, 0.63)
    .bezierCurveTo(RADIUS, 0.73, 0.16, 0.775, 0.1, 0.797)
    .quadraticCurveTo(NECK_RADIUS, 0.806, NECK_RADIUS, 0.828)
    .lineTo(NECK_RADIUS, CAP_BOTTOM)
    .getPoints(12);
  return revolveProfile(profile, SEGMENT_COUNT, () => BODY_UV);
}

function createLabel() {
  const profile = [LABEL_BOTTOM, LABEL_TOP].map((y) => new Vector2(RADIUS + LABEL_THICKNESS, y));
  return revolveProfile(profile, SEGMENT_COUNT, (turn, height) => [
    turn,
    (LABEL_TOP - height) / BOTTLE_TEXTURE.height,
  ]);
}

/** The tamper ring under the cap. */
function createCollar() {
  const profile = new Path()
    .moveTo(NECK_RADIUS, 0.832)
    .lineTo(CAP_RADIUS - 0.006, 0.832)
    .quadraticCurveTo(CAP_RADIUS, 0.832, CAP_RADIUS, 0.838)
    .lineTo(CAP_RADIUS, 0.85)
    .quadraticCurveTo(CAP_RADIUS, 0.854, CAP_RADIUS - 0.008, 0.854)
    .lineTo(CAP_RADIUS - 0.008, CAP_BOTTOM)
    .getPoints(2);
  return revolveProfile(profile, SEGMENT_COUNT / 2, () => CAP_UV);
}

function createCap() {
  const ribs = { bottom: 0.874, top: 0.978 };
  const heights = [CAP_BOTTOM + 0.003, 0.869, ribs.bottom, ribs.top, 0.984];
  const profile = [
    new Vector2(CAP_RADIUS - 0.01, CAP_BOTTOM),
    ...heights.map((y) => new Vector2(CAP_RADIUS, y)),
    new Vector2(CAP_RADIUS - 0.002, 0.993),
    new Vector2(CAP_RADIUS - 0.008, 0.999),
    new Vector2(CAP_RADIUS - 0.016, 1),
    new Vector2(0.001, 1),
  ];
  return revolveProfile(
    profile,
    RIB_COUNT * 4,
    () => CAP_UV,
    (turn, { x, y }) => {
      const groove = (1 - Math.cos(2 * Math.PI * RIB_COUNT * turn)) / 2;
      return y >= ribs.bottom && y <= ribs.top ? x - RIB_DEPTH * groove : x;
    },
  );
}

export function createBottleModel(): Group {
  return new Group().add(
    createPart('body', createBody(), 0.26),
    createPart('label', createLabel(), 0.6),
    createPart('collar', createCollar(), 0.42),
    createPart('cap', createCap(), 0.42),
  );
}
