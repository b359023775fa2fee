import { parseISO, setHours } from 'date-fns';
import { useEffect, useState } from 'react';

import { postDeviceMessage, subscribeToDeviceMessages } from '../browser/browserDevice';
import type { DeviceOutput } from '../device/simulatedDevice';
import { Choice, Section, TextAction, type PanelSectionProps } from './controls';

const MILLISECONDS_PER_DAY = 86_400_000;
const VISIBLE_OUTPUT_COUNT = 6;

export function SystemSection({ state, setState }: PanelSectionProps) {
  const setStateAndRestart: PanelSectionProps['setState'] = (changes) => {
    setState(changes);
    postDeviceMessage({ type: 'restart' });
  };
  const offsetDays = Math.round(state.clockOffsetMs / MILLISECONDS_PER_DAY);

  return (
    <Section title="System">
      <TextAction
        label="Date"
        actionLabel="Set"
        type="date"
        onSubmit={(date) =>
          setStateAndRestart({ clockOffsetMs: setHours(parseISO(date), 12).getTime() - Date.now() })
        }
      />
      {state.clockOffsetMs !== 0 && (
        <div className="row">
          <span>Days from today: {offsetDays}</span>
          <div className="options">
            <button onClick={() => setStateAndRestart({ clockOffsetMs: 0 })}>Use real time</button>
          </div>
        </div>
      )}
      <Choice
        label="Language"
        value={state.languageCode}
        options={[
          ['en', 'English'],
          ['de', 'German'],
        ]}
        onChange={(languageCode) => setStateAndRestart({ languageCode })}
      />
      <Choice
        label="Text size"
        value={state.fontScale}
        options={[
          [1, '100%'],
          [1.3, '130%'],
          [2, '200%'],
        ]}
        onChange={(fontScale) => setStateAndRestart({ fontScale })}
      />
      <Choice
        label="App"
        value={state.isForeground}
        options={[
          [true, 'Foreground'],
          [false, 'Background'],
        ]}
        onChange={(isForeground) => setState({ isForeground })}
      />
      <div className="row">
        <span>Icon: {state.appIconSeason ?? 'default'}</span>
        <div className="options">
          <button onClick={() => setStateAndRestart({})}>Restart the app</button>
        </div>
      </div>
    </Section>
  );
}

export function EventsSection() {
  const [outputs, setOutputs] = useState<DeviceOutput[]>([]);

  useEffect(
    () =>
      subscribeToDeviceMessages((message) => {
        if (message.type !== 'output') return;
        setOutputs((previous) => [message.output, ...previous].slice(0, VISIBLE_OUTPUT_COUNT));
      }),
    [],
  );

  return (
    <Section title="Events">
      <TextAction
        label="Link"
        actionLabel="Open"
        placeholder="treeward://t/…"
        onSubmit={(url) => postDeviceMessage({ type: 'link', url })}
      />
      <TextAction
        label="Push message"
        actionLabel="Send"
        onSubmit={(body) => postDeviceMessage({ type: 'push', message: { title: 'Test', body } })}
      />
      <ul aria-label="Outputs of the app">
        {outputs.map(({ type, detail }, index) => (
          <li key={index}>
            {type} <code>{typeof detail === 'string' ? detail : JSON.stringify(detail)}</code>
          </li>
        ))}
      </ul>
    </Section>
  );
}
