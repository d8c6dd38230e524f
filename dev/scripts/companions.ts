import { startDriveCompanion } from '../drive/google-stand-in';
import { startStoriesCompanion } from '../stories/start-companion';

/** Where the app will be opened. */
export interface PreviewAddress {
  /** "localhost", or with `--lan` this computer's address on the local network. */
  host: string;
  port: number;
  /** The browser preview, such as "http://localhost:8081". */
  origin: string;
}

export interface RunningCompanion {
  /** EXPO_PUBLIC_* values for the app. */
  settings: Record<string, string>;
  /** Printed beside its name: an address, a test login. */
  summary: string;
  stop(): Promise<void>;
}

interface Companion {
  name: string;
  start(preview: PreviewAddress): Promise<RunningCompanion>;
}

/** What `npm run dev` starts beside the app. */
export const companions: Companion[] = [
  { name: 'Stories', start: startStoriesCompanion },
  { name: 'Google Drive stand-in', start: startDriveCompanion },
];
