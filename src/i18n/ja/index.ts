import { batch } from './batch';
import { common } from './common';
import { conditions } from './conditions';
import { mixer } from './mixer';
import { presets } from './presets';
import { products } from './products';
import { settings } from './settings';
import { weather } from './weather';

export const ja = { batch, common, conditions, mixer, presets, products, settings, weather };
