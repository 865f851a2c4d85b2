import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { IS_PANEL_VISIBLE } from './devOptions';
import { createDevServices } from './devServices';
import { WeatherPanel } from './WeatherPanel';
import { App } from '../src/App';

const services = createDevServices();

function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      {IS_PANEL_VISIBLE && <WeatherPanel />}
    </>
  );
}

registerRootComponent(DevApp);
