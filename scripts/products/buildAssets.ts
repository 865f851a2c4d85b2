// Runs in Chromium, which supplies the 2D canvas, WebGL and the image encoders.
import { TextureLoader, WebGLRenderer, type Object3D } from 'three';
import { GLTFExporter } from 'three/addons/exporters/GLTFExporter.js';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

import { createBottleModel } from './bottleModel';
import { drawBottleTexture, drawPouchTexture } from './packTextures';
import { createPouchModel } from './pouchModel';
import { PRODUCTS } from '../../src/domain/catalog';
import { FRONT_POSE } from '../../src/features/products/viewer/pose';
import { createStudio } from '../../src/features/products/viewer/studio';

const PHOTO_SIZE = 840;
const SUPERSAMPLING = 2;
const PHOTO_QUALITY = 0.86;
const TEXTURE_QUALITY = 0.8;
const PHOTO_POSES = { front: FRONT_POSE, back: { ...FRONT_POSE, yaw: Math.PI - FRONT_POSE.yaw } };
const PACKS = {
  powder: { name: 'pouch', createModel: createPouchModel, drawTexture: drawPouchTexture },
  liquid: { name: 'bottle', createModel: createBottleModel, drawTexture: drawBottleTexture },
};

async function encodeModel(model: Object3D): Promise<string> {
  const glb = (await new GLTFExporter().parseAsync(model, { binary: true })) as ArrayBuffer;
  const bytes = Array.from(new Uint8Array(glb), (byte) => String.fromCharCode(byte));
  return `data:model/gltf-binary;base64,${btoa(bytes.join(''))}`;
}

function encodePhoto(rendering: HTMLCanvasElement): string {
  const photo = document.createElement('canvas');
  photo.width = photo.height = PHOTO_SIZE;
  photo.getContext('2d')?.drawImage(rendering, 0, 0, PHOTO_SIZE, PHOTO_SIZE);
  return photo.toDataURL('image/webp', PHOTO_QUALITY);
}

/** Returns a data URL for each file, by its path under assets/. */
export async function buildAssets(): Promise<Record<string, string>> {
  await Promise.all(Array.from(document.fonts, (font) => font.load()));
  const renderer = new WebGLRenderer({ alpha: true, antialias: true });
  renderer.setSize(PHOTO_SIZE * SUPERSAMPLING, PHOTO_SIZE * SUPERSAMPLING);

  const files: Record<string, string> = {};
  for (const product of Object.values(PRODUCTS)) {
    const { name, createModel, drawTexture } = PACKS[product.form];
    const modelUrl = (files[`models/${name}.glb`] ??= await encodeModel(createModel()));
    const textureUrl = drawTexture(product).toDataURL('image/jpeg', TEXTURE_QUALITY);
    files[`models/${product.id}.jpg`] = textureUrl;

    // The photos come from the encoded files, so they show exactly what the viewer loads.
    const { scene } = await new GLTFLoader().loadAsync(modelUrl);
    const studio = createStudio(scene, await new TextureLoader().loadAsync(textureUrl));
    for (const [side, pose] of Object.entries(PHOTO_POSES)) {
      studio.setPose(pose);
      renderer.render(studio.root, studio.camera);
      files[`products/${product.id}-${side}.webp`] = encodePhoto(renderer.domElement);
    }
    studio.dispose();
  }
  return files;
}
