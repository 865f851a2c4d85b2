// The scene that both the viewer and the photo script render, so that the two images match.
import {
  Box3,
  Group,
  Mesh,
  PerspectiveCamera,
  PlaneGeometry,
  ShaderMaterial,
  SRGBColorSpace,
  Vector2,
  Vector3,
  type BufferGeometry,
  type MeshStandardMaterial,
  type Object3D,
  type Texture,
} from 'three';

import type { Pose } from './pose';
import { PACK_FRAGMENT_SHADER, SHADOW_FRAGMENT_SHADER, VERTEX_SHADER } from './studioShaders';

// A model is 1 unit high and stands on y = 0.
const PIVOT_HEIGHT = 0.48;
const CAMERA_DISTANCE = 3.6;
const FIELD_OF_VIEW_DEGREES = 19;
// Zooming converges on the label, this far below the pivot.
const ZOOM_FOCUS_DROP = 0.2;
// The depth buffer has 16 bits on Android, so the clipping planes stay close to the model.
const DEPTH_RADIUS = 1;
const FOOTPRINT_MAX_HEIGHT = 0.03;
const SHADOW_PLANE_SIZE = 1.2;
// Edge fade widths in clip space. At zoom 1 the fade lies outside the pack.
const BASE_FADE_WIDTH = 0.06;
const FADE_WIDTH_PER_ZOOM = 0.36;

type ModelPart = Mesh<BufferGeometry, MeshStandardMaterial>;
type Uniform = { value: number };

export interface Studio {
  root: Object3D;
  camera: PerspectiveCamera;
  setPose: (pose: Pose) => void;
  dispose: () => void;
}

function getModelParts(model: Object3D): ModelPart[] {
  return model.getObjectsByProperty('isMesh', true) as ModelPart[];
}

/** Returns the x and z radii of the area on which `parts` stand. */
function getFootprintRadii(parts: ModelPart[]): Vector2 {
  const footprint = new Box3();
  const vertex = new Vector3();
  for (const { geometry } of parts) {
    const positions = geometry.getAttribute('position');
    for (let index = 0; index < positions.count; index++) {
      if (positions.getY(index) > FOOTPRINT_MAX_HEIGHT) continue;
      footprint.expandByPoint(vertex.fromBufferAttribute(positions, index));
    }
  }
  return new Vector2(footprint.max.x, footprint.max.z);
}

function createPackMesh(part: ModelPart, texture: Texture, fadeWidth: Uniform) {
  const material = new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: PACK_FRAGMENT_SHADER,
    uniforms: { map: { value: texture }, roughness: { value: part.material.roughness }, fadeWidth },
  });
  return new Mesh(part.geometry, material);
}

function createShadowMesh(footprintRadii: Vector2, fadeWidth: Uniform) {
  const material = new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: SHADOW_FRAGMENT_SHADER,
    uniforms: { footprintRadii: { value: footprintRadii }, fadeWidth },
    transparent: true,
    depthWrite: false,
  });
  const plane = new PlaneGeometry(SHADOW_PLANE_SIZE, SHADOW_PLANE_SIZE).rotateX(-Math.PI / 2);
  return new Mesh(plane, material);
}

/** Lights `model`, wrapped in `texture`, above a contact shadow. The studio takes ownership of both. */
export function createStudio(model: Object3D, texture: Texture): Studio {
  // glTF texture coordinates start at the top of the image.
  texture.flipY = false;
  texture.colorSpace = SRGBColorSpace;
  texture.anisotropy = 4;

  const fadeWidth = { value: BASE_FADE_WIDTH };
  const parts = getModelParts(model);
  const meshes = [
    ...parts.map((part) => createPackMesh(part, texture, fadeWidth)),
    createShadowMesh(getFootprintRadii(parts), fadeWidth),
  ];
  const turntable = new Group().add(...meshes).translateY(-PIVOT_HEIGHT);
  const root = new Group().add(turntable);

  const camera = new PerspectiveCamera(
    FIELD_OF_VIEW_DEGREES,
    1,
    CAMERA_DISTANCE - DEPTH_RADIUS,
    CAMERA_DISTANCE + DEPTH_RADIUS,
  ).translateZ(CAMERA_DISTANCE);

  return {
    root,
    camera,
    setPose({ yaw, pitch, zoom }) {
      turntable.rotation.y = yaw;
      root.rotation.x = pitch;
      camera.zoom = zoom;
      camera.position.y = -ZOOM_FOCUS_DROP * (1 - 1 / zoom);
      camera.updateProjectionMatrix();
      fadeWidth.value = BASE_FADE_WIDTH + FADE_WIDTH_PER_ZOOM * (zoom - 1);
    },
    dispose() {
      texture.dispose();
      for (const { geometry, material } of meshes) {
        geometry.dispose();
        material.dispose();
      }
    },
  };
}
