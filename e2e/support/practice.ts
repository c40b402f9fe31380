import { randomInt, randomUUID } from 'node:crypto';
import type { Schema } from '@kiem/common/api';
import { addCalendarDays, getPracticeDate } from '@kiem/common/dates';
import { toInstant } from '@kiem/common/instants';
import type { ApiClient, Login } from './api';
import type { Inbox } from './inbox';

export const CLIENT_PASSWORD = 'a long test password';

interface CreatedPractice extends Record<Schema<'StaffRole'>, Login> {
  practiceId: string;
}

type Dossier = Schema<'StaffDossier'>;

/** Returns the practice's date `dayOffset` days from today. */
export function getDate(dayOffset: number): string {
  return addCalendarDays(getPracticeDate(Date.now()), dayOffset);
}

/** Tests share one database, and an address identifies an account. */
export function createEmail(prefix = 'client'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.org`;
}

/** A verified number identifies an account too. */
export function createPhoneNumber(): string {
  return `+3161${randomInt(1_000_000, 9_999_999)}`;
}

/** A practice created for one test. Its methods arrange data through the API. */
export class Practice {
  private adminApi?: Promise<ApiClient>;

  private constructor(
    readonly id: string,
    readonly logins: Record<Schema<'StaffRole'>, Login>,
    private readonly publicApi: ApiClient,
    private readonly inbox: Inbox,
  ) {}

  static async create(publicApi: ApiClient, inbox: Inbox, name?: string): Promise<Practice> {
    const created = await publicApi.post<CreatedPractice>('/dev/practices', { name });
    return new Practice(created.practiceId, created, publicApi, inbox);
  }

  /** Returns the console URL of `path` in this practice, such as `agenda`. */
  getUrl(path: string): string {
    return `/console/practices/${this.id}/${path}`;
  }

  /** Returns a client for the routes below this practice, signed in as its admin. */
  getApi(): Promise<ApiClient> {
    const basePath = `/staff/practices/${this.id}`;
    return (this.adminApi ??= this.publicApi.signIn(this.logins.admin, 'console', basePath));
  }

  /** Creates a dossier that is at 20+3 today, without an invitation. */
  async createDossier(fields: Partial<Schema<'DossierCreate'>> = {}): Promise<Dossier> {
    return (await this.getApi()).post('/dossiers', {
      id: randomUUID(),
      givenName: 'Sanne',
      familyName: 'de Vries',
      email: createEmail(),
      language: 'nl',
      startDate: getDate(-143),
      ...fields,
    });
  }

  /** Creates a dossier whose client accepted the invitation; `clientApi` is her app session. */
  async createLinkedDossier(fields: Partial<Schema<'DossierCreate'>> = {}) {
    const login = { email: createEmail(), password: CLIENT_PASSWORD };
    const dossier = await this.createDossier({
      ...fields,
      email: login.email,
      inviteChannel: 'email',
    });
    const { accessToken } = await this.publicApi.post<Schema<'AcceptInviteResponse'>>(
      '/invites/accept',
      {
        code: await this.inbox.waitForInviteCode(login.email),
        password: login.password,
        dateOfBirth: fields.dateOfBirth,
      },
    );
    return { dossier, login, clientApi: this.publicApi.withAccessToken(accessToken) };
  }

  /** `date` and `time` are the practice's wall clock. */
  async createAppointment(
    dossier: Dossier,
    date: string,
    time: string,
    fields: Partial<Schema<'AppointmentCreate'>> = {},
  ): Promise<Schema<'StaffAppointment'>> {
    return (await this.getApi()).post(`/dossiers/${dossier.id}/appointments`, {
      id: randomUUID(),
      startsAt: toInstant(date, time),
      durationMin: 20,
      type: 'checkup',
      shared: true,
      ...fields,
    });
  }

  async endCare(dossier: Dossier): Promise<void> {
    const api = await this.getApi();
    await api.post(`/dossiers/${dossier.id}/end-of-care`, { cancelAppointments: true });
  }

  async getDossier(dossier: Dossier): Promise<Dossier> {
    return (await this.getApi()).get(`/dossiers/${dossier.id}`);
  }

  async listAppointments(dossier: Dossier): Promise<Schema<'StaffAppointment'>[]> {
    return (await this.getApi()).get(`/dossiers/${dossier.id}/appointments`);
  }
}
