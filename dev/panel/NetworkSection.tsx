import { postDeviceMessage } from '../browser/browserDevice';
import type { Fault } from '../server/faults';
import { Choice, Section, type PanelSectionProps } from './controls';

const FAULT_OPTIONS: [Fault[], string][] = [
  [[], 'None'],
  [[{ type: 'delay', delayMs: 3000 }], 'Delay 3 s'],
  [[{ type: 'timeout' }], 'Timeout'],
  [[{ type: 'dropRequest' }], 'Drop request'],
  [[{ type: 'dropResponse' }], 'Drop response'],
  [[{ type: 'refuse', status: 422, code: 'INVALID_REQUEST' }], 'Refuse (422)'],
  [[{ type: 'refuse', status: 401, code: 'UNAUTHORISED' }], 'Session expired (401)'],
  [[{ type: 'refuse', status: 500, code: 'INTERNAL_ERROR' }], 'Server error (500)'],
  [[{ type: 'captivePortal' }], 'Captive portal'],
];

export function NetworkSection({ state, setState }: PanelSectionProps) {
  return (
    <Section title="Network">
      <Choice
        label="Connection"
        value={state.connectionType}
        options={[
          ['wifi', 'Wi-Fi'],
          ['mobile', 'Mobile data'],
          ['offline', 'Airplane mode'],
        ]}
        onChange={(connectionType) => setState({ connectionType })}
      />
      <Choice
        label="Fault"
        value={state.faults}
        options={FAULT_OPTIONS}
        onChange={(faults) => setState({ faults })}
      />
      <Choice
        label="Server"
        value={state.server}
        options={[
          ['real', 'Real'],
          ['inMemory', 'In memory'],
        ]}
        onChange={(server) => {
          setState({ server });
          postDeviceMessage({ type: 'restart' });
        }}
      />
    </Section>
  );
}
