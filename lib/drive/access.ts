import { DriveError } from '@/lib/drive/failures';
import type { AskForGrant } from '@/lib/services/drive';

/** Reaches only the files that the app itself made. */
const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.file';
const EXPIRY_MARGIN_SECONDS = 300;
const RETRIES = 3;

export interface AccessOptions {
  askForGrant: AskForGrant;
  /** The wait before the first retry. Each later one doubles it. */
  backoffMs?: number;
}

/** Holds the token, in memory only, and repeats the calls that Google says are worth repeating. */
export class DriveAccess {
  private held?: { token: string; goodUntil: number };

  constructor(private readonly options: AccessOptions) {}

  async token(): Promise<string> {
    if (this.held && Date.now() < this.held.goodUntil) return this.held.token;
    const grant = await this.options.askForGrant(DRIVE_SCOPE);
    if (!grant.scopes.includes(DRIVE_SCOPE)) throw new DriveError('scopeDeclined');
    const seconds = (grant.expiresInSeconds ?? Infinity) - EXPIRY_MARGIN_SECONDS;
    this.held = { token: grant.accessToken, goodUntil: Date.now() + seconds * 1000 };
    return grant.accessToken;
  }

  forget(): void {
    this.held = undefined;
  }

  async withToken<T>(call: (token: string) => Promise<T>): Promise<T> {
    let retries = 0;
    let signedInAgain = false;
    for (;;) {
      const token = await this.token();
      try {
        return await call(token);
      } catch (error) {
        const failure = error instanceof DriveError ? error.failure : undefined;
        const passing = failure === 'rateLimited' || failure === 'serverFault';
        if (failure === 'tokenRefused' || failure === 'scopeDeclined') this.forget();
        if (failure === 'tokenRefused' && !signedInAgain) signedInAgain = true;
        else if (passing && retries < RETRIES) await this.backOff(retries++);
        else throw error;
      }
    }
  }

  private backOff(retries: number): Promise<void> {
    const waitMs = (this.options.backoffMs ?? 1000) * (2 ** retries + Math.random() / 2);
    return new Promise((resolve) => setTimeout(resolve, waitMs));
  }
}
