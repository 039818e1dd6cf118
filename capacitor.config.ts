import type { CapacitorConfig } from '@capacitor/cli';

const config: CapacitorConfig = {
  appId: 'app.ventilatorsimulation',
  appName: 'Ventilator Simulation',
  webDir: 'www',
  backgroundColor: '#0b4145',
  // Light icons from the first frame, over the dark headers.
  plugins: { SystemBars: { style: 'DARK', initialViewportFitValueHint: 'cover' }, StatusBar: { style: 'DARK' } },
};

export default config;
