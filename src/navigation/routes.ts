import type { ProductId } from '../domain/catalog';

export type RootStackParams = {
  Home: undefined;
  Presets: undefined;
  Products: undefined;
  ProductDetail: { productId: ProductId };
  Compare: undefined;
  Settings: undefined;
  About: undefined;
};

// Types `useNavigation()` in the features, which do not import this directory.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
