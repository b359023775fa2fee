import { useState, useSyncExternalStore } from 'react';

import type { SimulatedDevice } from '../device/simulatedDevice';
import { CameraSection, LocationSection, PermissionsSection } from './SensorSections';
import { Choice, Section } from './controls';
import { InboxSection } from './InboxSection';
import { NetworkSection } from './NetworkSection';
import './panel.css';
import { EventsSection, SystemSection } from './SystemSections';

const PANEL_PATH = '/control-panel';
const MIN_DESKTOP_WIDTH_PX = 900;

const SCREEN_SIZES = {
  '390 × 844': { width: 390, height: 844 },
  '320 × 568': { width: 320, height: 568 },
};

/** A phone-sized window shows the app alone; the panel can then run in a second tab. */
export function isControlPanelPage(): boolean {
  return window.location.pathname === PANEL_PATH || window.innerWidth >= MIN_DESKTOP_WIDTH_PX;
}

/** The app runs in a frame, so that its window has a phone's size and its modals stay inside. */
export function ControlPanelPage({ device }: { device: SimulatedDevice }) {
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const [screenSize, setScreenSize] = useState<keyof typeof SCREEN_SIZES>('390 × 844');
  const sectionProps = { state, setState: device.setState };
  const hasApp = window.location.pathname !== PANEL_PATH;

  return (
    <div className="control-panel-page">
      {hasApp && (
        <iframe title="Treeward" src={window.location.href} {...SCREEN_SIZES[screenSize]} />
      )}
      <main>
        <header>
          <h1>Control panel</h1>
          <p>Simulates the phone around the browser preview. It is not part of the app.</p>
        </header>
        <InboxSection />
        <NetworkSection {...sectionProps} />
        <PermissionsSection {...sectionProps} />
        <CameraSection {...sectionProps} />
        <LocationSection {...sectionProps} />
        <SystemSection {...sectionProps} />
        <EventsSection />
        {hasApp && (
          <Section title="Screen">
            <Choice
              label="Size"
              value={screenSize}
              options={[
                ['390 × 844', '390 × 844'],
                ['320 × 568', '320 × 568'],
              ]}
              onChange={setScreenSize}
            />
          </Section>
        )}
      </main>
    </div>
  );
}
