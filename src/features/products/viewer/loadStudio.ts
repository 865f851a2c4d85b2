// Patches three's loaders to read files on a phone. Inline requires would defer a named import.
import '@react-three/fiber/native';
import { Asset } from 'expo-asset';
import { TextureLoader } from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

import { createStudio, type Studio } from './studio';
import blackTexture from '../../../../assets/models/black.jpg';
import boostTexture from '../../../../assets/models/boost.jpg';
import bottleModel from '../../../../assets/models/bottle.glb';
import highGarageTexture from '../../../../assets/models/high-garage.jpg';
import pouchModel from '../../../../assets/models/pouch.glb';
import superBTexture from '../../../../assets/models/super-b.jpg';
import v3Texture from '../../../../assets/models/v3.jpg';
import zeroTtTexture from '../../../../assets/models/zero-tt.jpg';
import { PRODUCTS, type Product, type ProductId } from '../../../domain/catalog';

const MODELS: Record<Product['form'], number> = { powder: pouchModel, liquid: bottleModel };

const TEXTURES: Record<ProductId, number> = {
  black: blackTexture,
  v3: v3Texture,
  'zero-tt': zeroTtTexture,
  'super-b': superBTexture,
  'high-garage': highGarageTexture,
  boost: boostTexture,
};

async function getFileUri(assetId: number): Promise<string> {
  // In an Android release, fromModule marks an image as downloaded although its localUri is a
  // resource name, which expo-gl cannot read. A new Asset has no such mark and is copied to a file.
  const { name, type, hash, uri } = Asset.fromModule(assetId);
  const asset = await new Asset({ name, type, hash, uri }).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Loads the product's model and texture. */
export async function loadStudio(productId: ProductId): Promise<Studio> {
  const [model, texture] = await Promise.all([
    getFileUri(MODELS[PRODUCTS[productId].form]).then((uri) => new GLTFLoader().loadAsync(uri)),
    getFileUri(TEXTURES[productId]).then((uri) => new TextureLoader().loadAsync(uri)),
  ]);
  return createStudio(model.scene, texture);
}
