import type { AppIcon } from './appIcon';
import type { AudioPlayer, AudioRecorder } from './audio';
import type { BackgroundSending } from './backgroundSending';
import type { CameraService } from './camera';
import type { AppConfig } from './config';
import type { CrashReporter } from './crashReporter';
import type { FileExporter } from './fileExporter';
import type { LinkSource } from './links';
import type { LocationProvider } from './location';
import type { MapRenderer } from './mapRenderer';
import type { MediaFiles } from './mediaFiles';
import type { NetworkMonitor } from './network';
import type { DatePicker, PhotoPicker } from './pickers';
import type { PushGateway } from './push';
import type { SharingService } from './sharing';
import type { KeyValueStorage, TokenStore } from './storage';
import type {
  AppStateMonitor,
  Clipboard,
  Clock,
  Haptics,
  IdGenerator,
  LocaleProvider,
  SplashScreen,
  SystemSettings,
} from './system';
import type { Transport } from './transport';

/** Every device capability. No method depends on `this`, so each can be passed as a callback. */
export interface Services {
  appIcon: AppIcon;
  appState: AppStateMonitor;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  backgroundSending: BackgroundSending;
  camera: CameraService;
  clipboard: Clipboard;
  clock: Clock;
  config: AppConfig;
  crashReporter: CrashReporter;
  datePicker: DatePicker;
  fileExporter: FileExporter;
  haptics: Haptics;
  idGenerator: IdGenerator;
  links: LinkSource;
  locale: LocaleProvider;
  location: LocationProvider;
  mapRenderer: MapRenderer;
  mediaFiles: MediaFiles;
  network: NetworkMonitor;
  photoPicker: PhotoPicker;
  /** Null on the phone: the first release has no push vendor. */
  pushGateway: PushGateway | null;
  sharing: SharingService;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  tokenStore: TokenStore;
  transport: Transport;
}
