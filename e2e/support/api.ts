import type { Schema } from '@kiem/common/api';
import type { APIRequestContext } from '@playwright/test';
import type { TestFile } from './files';

export interface Login {
  email: string;
  password: string;
}

/** Calls the API below `basePath`, and throws on any status other than 2xx. */
export class ApiClient {
  constructor(
    private readonly request: APIRequestContext,
    private readonly basePath = '',
    readonly headers: Record<string, string> = {},
  ) {}

  async send<Result>(method: string, path: string, data?: object): Promise<Result> {
    const response = await this.request.fetch(this.basePath + path, {
      method,
      data,
      headers: this.headers,
      failOnStatusCode: true,
    });
    return JSON.parse((await response.text()) || 'null');
  }

  get<Result>(path: string): Promise<Result> {
    return this.send('GET', path);
  }

  post<Result>(path: string, data?: object): Promise<Result> {
    return this.send('POST', path, data);
  }

  put<Result>(path: string, data: object): Promise<Result> {
    return this.send('PUT', path, data);
  }

  async upload(path: string, multipart: Record<string, string | TestFile>): Promise<void> {
    const options = { multipart, headers: this.headers, failOnStatusCode: true };
    await this.request.post(this.basePath + path, options);
  }

  withAccessToken(accessToken: string | null, basePath = ''): ApiClient {
    return new ApiClient(this.request, basePath, { Authorization: `Bearer ${accessToken}` });
  }

  async signIn(login: Login, audience: 'app' | 'console', basePath = ''): Promise<ApiClient> {
    const body = { ...login, audience };
    const { accessToken } = await this.post<Schema<'LoginResponse'>>('/auth/login', body);
    return this.withAccessToken(accessToken, basePath);
  }
}
