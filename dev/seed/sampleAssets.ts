import { Asset } from 'expo-asset';

/** In the order of `SAMPLE_SCENES`. */
export const PHOTO_ASSETS = [
  require('./images/photo-1.jpg'),
  require('./images/photo-2.jpg'),
  require('./images/photo-3.jpg'),
  require('./images/photo-4.jpg'),
  require('./images/photo-5.jpg'),
  require('./images/photo-6.jpg'),
].map(Asset.fromModule);

export const LOGO_ASSET = Asset.fromModule(require('./images/logo.png'));

export const SIGNATURE_ASSETS = {
  inspector: Asset.fromModule(require('./images/inspector.png')),
  client: Asset.fromModule(require('./images/client.png')),
};
