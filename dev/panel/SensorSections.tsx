import { UPLOAD_PHOTO_SIZE_PX } from '@/services';

import { encodePhoto } from '../browser/canvasPhotos';
import type { PermissionKey } from '../device/deviceState';
import town from '../map/town.json';
import { Choice, Section, TextAction, type PanelSectionProps } from './controls';

const PERMISSION_LABELS: [PermissionKey, string][] = [
  ['cameraPermission', 'Camera'],
  ['locationPermission', 'Location'],
  ['microphonePermission', 'Microphone'],
];

export function PermissionsSection({ state, setState }: PanelSectionProps) {
  /** A phone's permissions change only while the user is in the system settings. */
  function setPermission(changes: Partial<PanelSectionProps['state']>) {
    setState({ ...changes, isForeground: false });
    setTimeout(() => setState({ isForeground: true }), 200);
  }

  return (
    <Section title="Permissions">
      {PERMISSION_LABELS.map(([key, label]) => (
        <Choice
          key={key}
          label={label}
          value={state[key]}
          options={[
            ['undetermined', 'Not asked'],
            ['granted', 'Granted'],
            ['denied', 'Denied'],
          ]}
          onChange={(status) => setPermission({ [key]: status })}
        />
      ))}
      <Choice
        label="When asked"
        value={state.promptAnswer}
        options={[
          ['granted', 'Allow'],
          ['denied', 'Deny'],
        ]}
        onChange={(promptAnswer) => setState({ promptAnswer })}
      />
    </Section>
  );
}

export function CameraSection({ state, setState }: PanelSectionProps) {
  async function setPhoto(file: File) {
    const reader = new FileReader();
    reader.onload = () => setState({ cameraPhotoUri: String(reader.result) });
    // A full-size photo would exceed the quota of localStorage, which holds the state.
    reader.readAsDataURL(await encodePhoto(file, UPLOAD_PHOTO_SIZE_PX));
  }

  return (
    <Section title="Camera">
      <label className="row">
        <span>Own photo</span>
        <input
          type="file"
          accept="image/jpeg,image/png,image/webp"
          onChange={({ target }) => target.files?.[0] && setPhoto(target.files[0])}
        />
      </label>
      {state.cameraPhotoUri ? (
        <div className="row">
          <img src={state.cameraPhotoUri} alt="What the camera sees" />
          <div className="options">
            <button onClick={() => setState({ cameraPhotoUri: null })}>Use the sample</button>
          </div>
        </div>
      ) : (
        <p>The camera sees a drawn leaf, with different bytes in each capture.</p>
      )}
    </Section>
  );
}

export function LocationSection({ state, setState }: PanelSectionProps) {
  function setPosition(text: string) {
    const [lat = 0, lng = 0] = text.split(',').map(Number);
    setState({ position: { lat, lng } });
  }

  return (
    <Section title="Location">
      <Choice
        label="Position"
        value={state.position}
        options={[
          [null, 'New for each scan'],
          [town.centre, 'Town centre'],
        ]}
        onChange={(position) => setState({ position })}
      />
      <TextAction
        label="Coordinates"
        actionLabel="Set"
        placeholder={Object.values(state.position ?? town.centre).join(', ')}
        pattern="\s*-?[\d.]+\s*,\s*-?[\d.]+\s*"
        onSubmit={setPosition}
      />
      <Choice
        label="Accuracy"
        value={state.hasLocationSignal ? state.accuracyMetres : 0}
        options={[
          [6, '6 m'],
          [40, '40 m'],
          [2000, '2 km'],
          [0, 'No signal'],
        ]}
        onChange={(accuracyMetres) =>
          setState({ accuracyMetres, hasLocationSignal: accuracyMetres > 0 })
        }
      />
    </Section>
  );
}
