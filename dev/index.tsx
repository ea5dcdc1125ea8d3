import '@expo/metro-runtime';
import './simulator/panel/simulator.css';

import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { App } from '@/app/App';

import { createPreview } from './simulator/createPreview';
import { findPanelContainer, PhoneFrame, shouldShowPhoneFrame } from './simulator/panel/PhoneFrame';
import { SimulatorPanel } from './simulator/panel/SimulatorPanel';
import { loadFonts } from './standIns/loadFonts';

async function startApp(): Promise<void> {
  const catalogueUrl =
    new URLSearchParams(location.search).get('catalogueUrl') ??
    process.env.EXPO_PUBLIC_CATALOGUE_URL;
  if (!catalogueUrl) throw new Error('EXPO_PUBLIC_CATALOGUE_URL is not set. Use `npm run dev`.');

  const [{ services, simulator }] = await Promise.all([createPreview(catalogueUrl), loadFonts()]);
  window.simulator = simulator;
  createRoot(findPanelContainer()).render(<SimulatorPanel {...simulator} />);
  registerRootComponent(() => <App services={services} />);
}

if (shouldShowPhoneFrame()) registerRootComponent(PhoneFrame);
else void startApp();
